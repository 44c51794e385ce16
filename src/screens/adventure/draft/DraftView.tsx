import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useStartAdventure } from '../../../api/adventures';
import type { OwnAdventure } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { showErrorToast } from '../../../components/toast';
import { computeRouteLengthM } from '../../../lib/routing';
import { createStyles } from '../../../theme';
import { MAX_STOP_COUNT, MIN_STOP_COUNT, selectAvailableStops } from '../adventureRules';
import { AdventureHeading } from '../detail/AdventureHeading';
import { Footnote } from '../route/Footnote';
import { RouteMapCard } from '../route/RouteMapCard';
import { RouteSummary } from '../route/RouteSummary';
import { DraftStopList } from './DraftStopList';
import { type DraftStops, useDraftStops } from './useDraftStops';

export function DraftView({ adventure }: { adventure: OwnAdventure }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const draft = useDraftStops(adventure);
  const start = useStartAdventure();
  const adventureId = adventure.id;
  const availableStops = selectAvailableStops(draft.stops);
  const missingStopCount = MIN_STOP_COUNT - availableStops.length;

  const openAddStops = () => navigation.navigate('AddStops', { adventureId });

  // Starting unmounts this view, which would drop the callbacks of `mutate`.
  async function startAdventure() {
    const rewards = await start.mutateAsync(adventureId);
    if (rewards.completedAdventures.length > 0) {
      navigation.navigate('Completion', { adventureId, rewards });
    }
  }

  if (draft.stops.length === 0) {
    return (
      <ScreenScrollView>
        <AdventureHeading adventure={adventure} />
        <EmptyState
          icon={Route}
          title={t('draft.emptyTitle')}
          message={t('draft.emptyMessage', { min: MIN_STOP_COUNT, max: MAX_STOP_COUNT })}
          action={{ label: t('draft.addStops'), icon: Plus, onPress: openAddStops }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <AdventureHeading adventure={adventure} />
        <RouteMapCard adventureId={adventureId} stops={draft.stops} />
        <RouteSummary
          stopCount={availableStops.length}
          lengthM={computeRouteLengthM(availableStops)}
          action={availableStops.length > MIN_STOP_COUNT && <ShortestOrderButton draft={draft} />}
        />
        <DraftStopList draft={draft} scrollViewRef={scrollViewRef} />
        {missingStopCount <= 0 && <Footnote>{t('draft.startNote')}</Footnote>}
      </Animated.ScrollView>
      {missingStopCount > 0 && (
        <View style={styles.reason}>
          <Footnote>{t('draft.tooFewStops', { count: missingStopCount })}</Footnote>
        </View>
      )}
      <ScreenFooter isRow>
        <Button
          label={t('draft.addStops')}
          icon={Plus}
          variant="outline"
          onPress={openAddStops}
          style={styles.addStops}
        />
        <Button
          label={t('draft.start')}
          isDisabled={missingStopCount > 0}
          // Starting freezes the stops, so it waits for an edit that is still being saved.
          isLoading={start.isPending || draft.isSaving}
          onPress={() => startAdventure().catch(showErrorToast)}
          style={styles.start}
        />
      </ScreenFooter>
    </>
  );
}

function ShortestOrderButton({ draft }: { draft: DraftStops }) {
  const { t } = useTranslation('adventure');
  const { undoShortestOrder, applyShortestOrder } = draft;
  const props = undoShortestOrder
    ? {
        label: t('draft.undo'),
        accessibilityLabel: t('draft.undoOrder'),
        icon: Undo2,
        onPress: undoShortestOrder,
      }
    : { label: t('draft.shortestOrder'), icon: Sparkles, onPress: applyShortestOrder };
  return <Button {...props} variant="soft" size="small" />;
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  reason: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  addStops: { flexGrow: 1 },
  start: { flexGrow: 8 },
}));
