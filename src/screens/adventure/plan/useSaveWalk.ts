import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreateAdventure, useStartAdventure } from '../../../api/adventures';
import { getErrorMessage } from '../../../api/errorMessages';
import type { FramieSummary } from '../../../api/generated';
import { showErrorToast, showToast } from '../../../components/toast';
import { i18n } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';
import { TITLE_LIMITS } from '../adventureRules';

/** "Walk around Monte-Carlo", from the town in the first stop's place label. */
function createWalkTitle(stops: readonly FramieSummary[]): string {
  const [place] = stops[0]?.placeLabel?.split(',') ?? [];
  const title = place && i18n.t('adventure:plan.titleWithPlace', { place });
  return title && title.length <= TITLE_LIMITS.max ? title : i18n.t('adventure:plan.defaultTitle');
}

interface WalkSubmission {
  stops: FramieSummary[];
  shouldStart: boolean;
}

/** Saves a planned walk and opens it. A walk that fails to start opens as a draft. */
export function useSaveWalk() {
  const { t } = useTranslation('adventure');
  const navigation = useNavigation<RootScreenProps<'PlanWalk'>['navigation']>();
  const creation = useCreateAdventure();
  const start = useStartAdventure();

  function reportStartFailure(error: unknown) {
    const message = t('plan.savedButNotStarted', { reason: getErrorMessage(error) });
    showToast({ kind: 'error', message });
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async ({ stops, shouldStart }: WalkSubmission) => {
      const framieIds = stops.map(({ id }) => id);
      const { id } = await creation.mutateAsync({ title: createWalkTitle(stops), framieIds });
      if (shouldStart) {
        await start.mutateAsync(id).catch(reportStartFailure);
      }
      return id;
    },
    onError: showErrorToast,
  });

  function saveWalk(submission: WalkSubmission) {
    if (!isPending) {
      mutate(submission, {
        onSuccess: (adventureId) => navigation.replace('AdventureDetail', { adventureId }),
      });
    }
  }

  return {
    saveWalk,
    isSavingDraft: isPending && !variables.shouldStart,
    isStarting: isPending && variables.shouldStart,
  };
}
