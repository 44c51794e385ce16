import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceStops } from '../../../api/adventures';
import type { OwnAdventure, OwnStop } from '../../../api/generated';
import { announceMessage } from '../../../components/announceMessage';
import { showErrorToast, showToast } from '../../../components/toast';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { computeShortestOrder, haveSameOrder, moveStop } from './stopOrder';

const MIN_SAVED_M = 1;

/** A draft's stops and their edits. An edit shows at once, and reverts if the server refuses it. */
export function useDraftStops(adventure: OwnAdventure) {
  const { t } = useTranslation('adventure');
  const formatDistance = useFormatDistance();
  const replacement = useReplaceStops(adventure.id, showErrorToast);
  const stops = replacement.isPending ? replacement.variables : adventure.stops;
  const [reordering, setReordering] = useState<{ before: OwnStop[]; after: OwnStop[] }>();
  const canUndoOrder = reordering !== undefined && haveSameOrder(stops, reordering.after);

  // A toast's Undo outlives the render that created it.
  const latestStops = useRef(stops);
  useLayoutEffect(() => {
    latestStops.current = stops;
  });

  function saveStops(nextStops: OwnStop[]) {
    if (!haveSameOrder(nextStops, latestStops.current)) {
      replacement.mutate(nextStops);
    }
  }

  function moveStopTo(stop: OwnStop, index: number) {
    saveStops(moveStop(stops, stop, index));
    announceMessage(t('draft.moved', { title: stop.title, number: index + 1 }));
  }

  function removeStop(stop: OwnStop) {
    const index = stops.findIndex(({ framieId }) => framieId === stop.framieId);
    saveStops(stops.filter(({ framieId }) => framieId !== stop.framieId));
    const restoreStop = () => saveStops(moveStop(latestStops.current, stop, index));
    showToast({
      message: t('draft.removed', { title: stop.title }),
      // The server does not add a hidden framie.
      action: stop.isAvailable ? { label: t('draft.undo'), onPress: restoreStop } : undefined,
    });
  }

  function applyShortestOrder() {
    const { orderedStops, savedM } = computeShortestOrder(stops);
    if (savedM < MIN_SAVED_M) {
      showToast({ kind: 'info', message: t('draft.alreadyShortest') });
      return;
    }
    setReordering({ before: stops, after: orderedStops });
    saveStops(orderedStops);
    showToast({ message: t('draft.shortened', { distance: formatDistance(savedM) }) });
  }

  return {
    stops,
    isSaving: replacement.isPending,
    saveStops,
    moveStopTo,
    removeStop,
    applyShortestOrder,
    /** Defined while the stops are in the order that `applyShortestOrder` gave them. */
    undoShortestOrder: canUndoOrder ? () => saveStops(reordering.before) : undefined,
  };
}

export type DraftStops = ReturnType<typeof useDraftStops>;
