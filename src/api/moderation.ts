import { type InfiniteData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { evictFramie } from './framies';
import {
  dismissReports,
  hideTarget,
  type ModerationItem,
  type PageModerationItem,
  restoreTarget,
} from './generated';
import {
  listHiddenTargetsInfiniteOptions,
  listHiddenTargetsInfiniteQueryKey,
  listReportedTargetsInfiniteOptions,
  listReportedTargetsInfiniteQueryKey,
} from './generated/@tanstack/react-query.gen';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

const DECISION_REQUESTS = { hide: hideTarget, dismiss: dismissReports, restore: restoreTarget };

export type ModerationListKind = 'reported' | 'hidden';
export type Decision = keyof typeof DECISION_REQUESTS;

/** Gives each item the `id` that a list keys its rows by. */
function addItemIds({ pages }: InfiniteData<PageModerationItem>) {
  return {
    pages: pages.map(({ items }) => ({
      items: items.map((item) => ({ ...item, id: item.targetId })),
    })),
  };
}

export function useModerationList(kind: ModerationListKind) {
  const createOptions =
    kind === 'reported' ? listReportedTargetsInfiniteOptions : listHiddenTargetsInfiniteOptions;
  return useInfiniteQuery({ ...createPagedOptions(createOptions()), select: addItemIds });
}

function removeListItem(decision: Decision, targetId: string): void {
  const queryKey =
    decision === 'restore'
      ? listHiddenTargetsInfiniteQueryKey()
      : listReportedTargetsInfiniteQueryKey();
  const filterPage = (page: PageModerationItem) => ({
    ...page,
    items: page.items.filter((item) => item.targetId !== targetId),
  });
  queryClient.setQueryData<InfiniteData<PageModerationItem>>(
    queryKey,
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}

/** `onSuccess` runs even though the decision removes the item, and so its card, from the list. */
export function useDecideTarget(
  { targetType, targetId }: ModerationItem,
  onSuccess: (decision: Decision) => void,
) {
  const { database } = useServices();
  return useMutation({
    mutationFn: async (decision: Decision) => {
      await DECISION_REQUESTS[decision]({ path: { target_type: targetType, target_id: targetId } });
      removeListItem(decision, targetId);
      if (decision === 'hide' && targetType === 'framie') {
        evictFramie(database, targetId);
      }
      return decision;
    },
    onSuccess,
    // A target appears in most resources, and a refusal can mean that its owner deleted it.
    onSettled: () => {
      void queryClient.invalidateQueries();
    },
  });
}
