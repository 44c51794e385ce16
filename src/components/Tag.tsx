import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = toneColors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={13} color={content} />}
      <Text
        variant="tag"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
