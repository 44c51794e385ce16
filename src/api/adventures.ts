import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';
import {
  addAdventureStop,
  type AdventureCreate,
  type AdventureStatus,
  type AdventureUpdate,
  copyAdventure,
  createAdventure,
  deleteAdventure,
  exportAdventureGpx,
  type GetAdventureResponse,
  type OwnAdventure,
  type OwnStop,
  startAdventure,
  updateAdventure,
} from './generated';
import {
  getAdventureOptions,
  getAdventureQueryKey,
  listAdventuresInfiniteOptions,
  listUserAdventuresInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { zAdventureStatus } from './generated/zod.gen';
import { invalidateOperations, type OperationId, replaceQueryData } from './operations';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

/** The owner's view of an adventure, or what other users see of a public one. */
export type AdventureDetail = GetAdventureResponse;

const DEPENDENT_OPERATION_IDS: OperationId[] = [
  // A match names the completed adventures that its deletion would reopen.
  'getMatch',
  'getUserProfile',
  'listAdventures',
  'listPointEvents',
  'listUserAdventures',
  'searchAdventures',
];

function createPath(adventureId: string) {
  return { path: { adventure_id: adventureId } };
}

/** The user's adventures in one status, newest first. `framieId` sets each item's `containsFramie`. */
function createAdventureListOptions(status: AdventureStatus, framieId?: string) {
  return createPagedOptions(
    listAdventuresInfiniteOptions({ query: { status: [status], framieId } }),
  );
}

export function useOwnAdventures(status: AdventureStatus, framieId?: string) {
  return useInfiniteQuery(createAdventureListOptions(status, framieId));
}

export type AdventureListQuery = ReturnType<typeof useOwnAdventures>;

/** Any user's public adventures, newest first. */
export function useUserAdventures(userId: string) {
  return useInfiniteQuery(
    createPagedOptions(listUserAdventuresInfiniteOptions({ path: { user_id: userId } })),
  );
}

/** Idle while `adventureId` is undefined. */
export function useAdventure(adventureId: string | undefined) {
  return useQuery({
    ...getAdventureOptions(createPath(adventureId ?? '')),
    enabled: adventureId !== undefined,
  });
}

export function prefetchAdventureLists(): void {
  for (const status of zAdventureStatus.options) {
    void queryClient.prefetchInfiniteQuery(createAdventureListOptions(status));
  }
}

function invalidateDependentQueries(): void {
  void invalidateOperations(DEPENDENT_OPERATION_IDS);
  // The Adventures tab may not be mounted yet, and must show the change if it first opens offline.
  prefetchAdventureLists();
}

async function storeAdventure(adventure: OwnAdventure): Promise<OwnAdventure> {
  await replaceQueryData(getAdventureQueryKey(createPath(adventure.id)), adventure);
  invalidateDependentQueries();
  return adventure;
}

/** Retrying the same `input` sends the same `id`, so a lost response creates no second adventure. */
function useIdempotentCreate<Input>(
  sendRequest: (id: string, input: Input) => Promise<{ data: OwnAdventure }>,
) {
  const { createUuid } = useServices();
  const lastAttempt = useRef<{ id: string; inputJson: string }>(null);
  return useMutation({
    mutationFn: async (input: Input) => {
      const inputJson = JSON.stringify(input);
      if (lastAttempt.current?.inputJson !== inputJson) {
        lastAttempt.current = { id: createUuid(), inputJson };
      }
      const { data } = await sendRequest(lastAttempt.current.id, input);
      lastAttempt.current = null;
      return storeAdventure(data);
    },
  });
}

export function useCreateAdventure() {
  return useIdempotentCreate((id, fields: Omit<AdventureCreate, 'id'>) =>
    createAdventure({ body: { id, ...fields } }),
  );
}

export function useCopyAdventure() {
  return useIdempotentCreate((id, sourceId: string) =>
    copyAdventure({ ...createPath(sourceId), body: { id } }),
  );
}

async function saveAdventureChanges(adventureId: string, body: AdventureUpdate) {
  const { data } = await updateAdventure({ ...createPath(adventureId), body });
  return storeAdventure(data);
}

export function useUpdateAdventure(adventureId: string) {
  return useMutation({
    scope: { id: adventureId },
    mutationFn: (body: AdventureUpdate) => saveAdventureChanges(adventureId, body),
  });
}

/** Replaces a draft's stops. The scope sends quick successive edits in order. */
export function useReplaceStops(adventureId: string, onError: (error: unknown) => void) {
  return useMutation({
    scope: { id: adventureId },
    mutationFn: (stops: OwnStop[]) =>
      saveAdventureChanges(adventureId, { framieIds: stops.map((stop) => stop.framieId) }),
    onError,
  });
}

export function useAddStop(framieId: string) {
  return useMutation({
    mutationFn: async (adventureId: string) => {
      const { data } = await addAdventureStop({ ...createPath(adventureId), body: { framieId } });
      return storeAdventure(data);
    },
  });
}

/** Resolves to the rewards, which are empty unless every stop was already matched. */
export function useStartAdventure() {
  return useMutation({
    mutationFn: async (adventureId: string) => {
      const { rewards, ...adventure } = (await startAdventure(createPath(adventureId))).data;
      await storeAdventure(adventure);
      if (adventure.status === 'completed') {
        // Points and medals appear in most resources.
        void queryClient.invalidateQueries();
      }
      return rewards;
    },
  });
}

export function useDeleteAdventure(adventureId: string) {
  return useMutation({
    mutationFn: async () => {
      await deleteAdventure(createPath(adventureId));
      queryClient.removeQueries({ queryKey: getAdventureQueryKey(createPath(adventureId)) });
      invalidateDependentQueries();
    },
  });
}

export async function fetchAdventureGpx(adventureId: string): Promise<string> {
  // The generated default is a Blob. Without a type, axios returns the XML and parses an error's JSON.
  const options = { ...createPath(adventureId), responseType: undefined };
  const { data } = await exportAdventureGpx(options);
  return data;
}
