import List from 'lucide-react-native/icons/list';
import Locate from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToastClearance } from '../../hooks/useToastClearance';
import { createStyles } from '../../theme';
import { EmptyAreaState, type EmptyAreaStateProps } from './EmptyAreaState';

const CREATE_BUTTON_SIZE = 56;

interface MapControlsProps extends EmptyAreaStateProps {
  isLocating: boolean;
  onLocate(): void;
  onOpenList(): void;
  onStatusHeightChange(height: number): void;
}

/** The buttons above the tab bar, and the card that replaces them in an area without framies. */
export function MapControls({
  isLocating,
  onLocate,
  onOpenList,
  onStatusHeightChange,
  ...stateProps
}: MapControlsProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const bottom = useBottomClearance();
  const handleLayout = useToastClearance(bottom);
  const { area, onCreate } = stateProps;
  const count = area.framies.length;
  const isLoading = count === 0 && area.status === 'loading';

  function getListLabel(): string {
    if (isLoading) {
      return t(isLocating ? 'locating' : 'loading');
    }
    return area.isTruncated ? t('truncatedCountHere', { count }) : t('countHere', { count });
  }

  function reportStatusHeight({ nativeEvent }: LayoutChangeEvent) {
    onStatusHeightChange(nativeEvent.layout.height);
  }

  const createButton = (
    <IconButton
      variant="primary"
      size={CREATE_BUTTON_SIZE}
      icon={Plus}
      label={t('create')}
      onPress={onCreate}
      style={styles.createButton}
    />
  );

  return (
    <View onLayout={handleLayout} style={[styles.controls, { bottom }]}>
      <IconButton icon={Locate} label={t('locate')} onPress={onLocate} style={styles.locate} />
      {/* The error card offers Retry instead, and creating needs no server. */}
      {count === 0 && area.status === 'failed' && createButton}
      <View onLayout={reportStatusHeight} style={styles.status}>
        {count === 0 && !isLoading ? (
          <View style={styles.card}>
            <EmptyAreaState {...stateProps} />
          </View>
        ) : (
          <View style={styles.row}>
            <View style={!isNarrow && styles.spacer} />
            <Button
              variant="floating"
              size="small"
              icon={List}
              label={getListLabel()}
              isLoading={isLoading}
              onPress={onOpenList}
              style={styles.listButton}
            />
            {createButton}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  locate: { alignSelf: 'flex-end', marginRight: (CREATE_BUTTON_SIZE - sizes.touchTarget) / 2 },
  status: { pointerEvents: 'box-none' },
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Balances the create button, so that the list button is centred.
  spacer: { width: CREATE_BUTTON_SIZE },
  listButton: { flexShrink: 1 },
  createButton: { alignSelf: 'flex-end', borderRadius: 20, boxShadow: shadows.floating },
}));
