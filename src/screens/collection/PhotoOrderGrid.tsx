import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { ActionSheet } from '../../components/ActionSheet';
import { announceMessage } from '../../components/announceMessage';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { PressableScale } from '../../components/PressableScale';
import { Tag } from '../../components/Tag';
import { useItemDisclosure } from '../../hooks/useItemDisclosure';
import { useServices } from '../../services/ServicesContext';
import { createStyles, spacing } from '../../theme';
import { movePhoto, removePhoto, type SelectedPhoto } from './collectionForm';

const DRAG_DELAY_MS = 250;

interface PhotoOrderGridProps {
  photos: SelectedPhoto[];
  onChange(photos: SelectedPhoto[]): void;
  /** Scrolled while a photo is dragged to its edge. */
  scrollRef: SortableGridProps<SelectedPhoto>['scrollableRef'];
}

/** Photos are ordered by dragging, or through the sheet that a tap opens. */
export function PhotoOrderGrid({ photos, onChange, scrollRef }: PhotoOrderGridProps) {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const { haptics } = useServices();
  const menu = useItemDisclosure<{ photo: SelectedPhoto; index: number }>();
  const count = photos.length;

  function renderPhoto(photo: SelectedPhoto, index: number) {
    const { title, path, matchId } = photo;
    return (
      <View>
        <PressableScale
          aria-label={t('editor.photoLabel', { title, number: index + 1, count })}
          onPress={() => menu.open({ photo, index })}
          // A long press starts a drag. Handling it keeps the release from counting as a tap.
          onLongPress={() => {}}
          delayLongPress={DRAG_DELAY_MS}
          style={styles.tile}
        >
          <MediaImage path={path} style={StyleSheet.absoluteFill} />
          <Tag
            label={index === 0 ? t('editor.cover') : String(index + 1)}
            tone="onPhoto"
            style={styles.number}
          />
        </PressableScale>
        <PressableScale
          aria-label={t('editor.removeLabel', { title })}
          onPress={() => onChange(removePhoto(photos, matchId))}
          style={styles.removeButton}
        >
          <View style={styles.removeCircle}>
            <Icon icon={X} size={14} strokeWidth={2.6} color="onPhoto" />
          </View>
        </PressableScale>
      </View>
    );
  }

  function renderMenu(photo: SelectedPhoto, index: number) {
    const moveTo = (toIndex: number) => () => {
      onChange(movePhoto(photos, photo, toIndex));
      announceMessage(t('editor.moved', { title: photo.title, number: toIndex + 1 }));
    };
    const lastIndex = count - 1;
    return (
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={photo.title}
        actions={[
          index > 0 && { label: t('editor.makeCover'), icon: Star, onPress: moveTo(0) },
          index > 0 && {
            label: t('editor.moveEarlier'),
            icon: ArrowLeft,
            onPress: moveTo(index - 1),
          },
          index < lastIndex && {
            label: t('editor.moveLater'),
            icon: ArrowRight,
            onPress: moveTo(index + 1),
          },
          index < lastIndex && {
            label: t('editor.moveLast'),
            icon: ArrowRightToLine,
            onPress: moveTo(lastIndex),
          },
          {
            label: t('editor.remove'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => onChange(removePhoto(photos, photo.matchId)),
          },
        ]}
      />
    );
  }

  return (
    <>
      <Sortable.Grid
        data={photos}
        keyExtractor={({ matchId }) => matchId}
        renderItem={({ item, index }) => renderPhoto(item, index)}
        columns={3}
        rowGap={spacing.sm}
        columnGap={spacing.sm}
        dragActivationDelay={DRAG_DELAY_MS}
        scrollableRef={scrollRef}
        onDragStart={() => haptics.playFeedback('tap')}
        onDragEnd={({ data }) => onChange(data)}
      />
      {menu.item && renderMenu(menu.item.photo, menu.item.index)}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  tile: { aspectRatio: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radii.md },
  number: { margin: 6 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.photoScrim },
}));
