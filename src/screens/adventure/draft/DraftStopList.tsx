import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Image from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { OwnStop } from '../../../api/generated';
import { ActionSheet } from '../../../components/ActionSheet';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useItemDisclosure } from '../../../hooks/useItemDisclosure';
import { computeLegsM } from '../../../lib/routing';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, durationsMs, spacing } from '../../../theme';
import { selectAvailableStops } from '../adventureRules';
import { StopCard } from '../route/StopCard';
import type { DraftStops } from './useDraftStops';

interface DraftStopListProps {
  draft: DraftStops;
  /** Scrolls while a stop is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/** Stops move by their handle, or from the sheet that a press opens. */
export function DraftStopList({ draft, scrollViewRef }: DraftStopListProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const { haptics } = useServices();
  const menu = useItemDisclosure<OwnStop>();
  const availableStops = selectAvailableStops(draft.stops);
  const legsM = computeLegsM(availableStops);

  function renderStop({ item: stop }: { item: OwnStop }) {
    const routeIndex = availableStops.findIndex(({ framieId }) => framieId === stop.framieId);
    return (
      <StopCard
        stop={stop}
        number={routeIndex === -1 ? null : routeIndex + 1}
        legM={legsM[routeIndex - 1]}
        accessibilityHint={t('draft.stopHint')}
        onPress={() => menu.open(stop)}
        leading={
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon icon={GripVertical} color="textSecondary" />
            </View>
          </Sortable.Handle>
        }
        trailing={
          <IconButton
            variant="plain"
            icon={X}
            label={t('draft.removeStop', { title: stop.title })}
            onPress={() => draft.removeStop(stop)}
          />
        }
      />
    );
  }

  return (
    <>
      <Sortable.Grid
        data={draft.stops}
        keyExtractor={(stop) => stop.framieId}
        renderItem={renderStop}
        onDragStart={() => haptics.playFeedback('tap')}
        onDragEnd={({ data }) => draft.saveStops(data)}
        scrollableRef={scrollViewRef}
        customHandle
        overDrag="vertical"
        rowGap={spacing.sm}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        activationAnimationDuration={durationsMs.normal}
        dropAnimationDuration={durationsMs.slow}
      />
      {menu.item && (
        <StopMenu stop={menu.item} draft={draft} isOpen={menu.isOpen} onClose={menu.close} />
      )}
    </>
  );
}

interface StopMenuProps {
  stop: OwnStop;
  draft: DraftStops;
  isOpen: boolean;
  onClose(): void;
}

function StopMenu({ stop, draft, isOpen, onClose }: StopMenuProps) {
  const { t } = useTranslation('adventure');
  const navigation = useNavigation();
  const { stops, moveStopTo, removeStop } = draft;
  const index = stops.findIndex(({ framieId }) => framieId === stop.framieId);
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={stop.title}
      actions={[
        {
          label: t('draft.moveFirst'),
          icon: Flag,
          isDisabled: index === 0,
          onPress: () => moveStopTo(stop, 0),
        },
        {
          label: t('draft.moveUp'),
          icon: ArrowUp,
          isDisabled: index === 0,
          onPress: () => moveStopTo(stop, index - 1),
        },
        {
          label: t('draft.moveDown'),
          icon: ArrowDown,
          isDisabled: index === stops.length - 1,
          onPress: () => moveStopTo(stop, index + 1),
        },
        stop.isFramieVisible && {
          label: t('draft.viewFramie'),
          icon: Image,
          onPress: () => navigation.navigate('FramieDetail', { framieId: stop.framieId }),
        },
        {
          label: t('draft.remove'),
          icon: Trash2,
          isDestructive: true,
          onPress: () => removeStop(stop),
        },
      ]}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
