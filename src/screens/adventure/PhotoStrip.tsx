import { Fragment, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme';

interface PhotoStripProps<Item> {
  items: readonly Item[];
  renderPhoto(item: Item, style: ViewStyle): ReactNode;
}

/** A row of photos that share its width. Four are square. */
export function PhotoStrip<Item>({ items, renderPhoto }: PhotoStripProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <Fragment key={index}>{renderPhoto(item, styles.photo)}</Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  strip: { flexDirection: 'row', gap: 6, aspectRatio: 4.25 },
  photo: { flex: 1, borderRadius: radii.md },
}));
