import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import {
  type CollectionCreate,
  type CollectionDetail,
  type CollectionUpdate,
  createCollection,
  deleteCollection,
  type SavedCollection,
  updateCollection,
} from './generated';
import {
  getCollectionBySlugOptions,
  getCollectionBySlugQueryKey,
  getCollectionOptions,
  getCollectionQueryKey,
  listCollectionsInfiniteOptions,
  listUserCollectionsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { invalidateOperations, type OperationId, replaceQueryData } from './operations';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

const DEPENDENT_OPERATION_IDS: OperationId[] = [
  'getAdventure',
  'getMatch',
  'getUserProfile',
  'listCollections',
  'listPointEvents',
  'listUserCollections',
  'searchCollections',
];

function createPath(collectionId: string) {
  return { path: { collection_id: collectionId } };
}

function createSlugPath(shareSlug: string) {
  return { path: { share_slug: shareSlug } };
}

/** A user's collections, newest first. Only the owner's list has private and hidden ones. */
export function useProfileCollections(userId: string, isOwner: boolean) {
  const ownQuery = useInfiniteQuery({
    ...createPagedOptions(listCollectionsInfiniteOptions()),
    enabled: isOwner,
  });
  const publicQuery = useInfiniteQuery({
    ...createPagedOptions(listUserCollectionsInfiniteOptions({ path: { user_id: userId } })),
    enabled: !isOwner,
  });
  return isOwner ? ownQuery : publicQuery;
}

export function useCollection(collectionId: string) {
  return useQuery(getCollectionOptions(createPath(collectionId)));
}

export function useCollectionBySlug(shareSlug: string) {
  return useQuery(getCollectionBySlugOptions(createSlugPath(shareSlug)));
}

function getDetailQueryKeys({ id, shareSlug }: CollectionDetail) {
  return [
    getCollectionQueryKey(createPath(id)),
    getCollectionBySlugQueryKey(createSlugPath(shareSlug)),
  ];
}

async function storeCollection(savedCollection: SavedCollection): Promise<SavedCollection> {
  const { rewards, ...collection } = savedCollection;
  for (const queryKey of getDetailQueryKeys(collection)) {
    await replaceQueryData(queryKey, collection);
  }
  if (rewards.pointEvents.length > 0) {
    // Points appear in most resources.
    void queryClient.invalidateQueries();
  } else {
    void invalidateOperations(DEPENDENT_OPERATION_IDS);
  }
  return savedCollection;
}

async function saveChanges(collectionId: string, body: CollectionUpdate) {
  const { data } = await updateCollection({ ...createPath(collectionId), body });
  return storeCollection(data);
}

export type CollectionFields = Required<
  Pick<CollectionCreate, 'title' | 'matchIds' | 'visibility'>
>;

/** Every attempt of one mounted editor sends the same `id`, so it creates at most one collection. */
export function useCreateCollection(adventureId?: string) {
  const { createUuid } = useServices();
  const [id] = useState(createUuid);
  const [hasFailed, setHasFailed] = useState(false);
  return useMutation({
    mutationFn: async (fields: CollectionFields) => {
      const { data: created } = await createCollection({ body: { id, adventureId, ...fields } });
      if (!hasFailed) {
        return storeCollection(created);
      }
      // After a lost response the server replays that attempt and ignores what was edited since.
      const { data: updated } = await updateCollection({ ...createPath(id), body: fields });
      const { rewards } = created.rewards.pointEvents.length > 0 ? created : updated;
      return storeCollection({ ...updated, rewards });
    },
    onError: () => setHasFailed(true),
  });
}

export function useUpdateCollection(collectionId: string) {
  return useMutation({ mutationFn: (body: CollectionUpdate) => saveChanges(collectionId, body) });
}

export function useDeleteCollection(collection: CollectionDetail) {
  return useMutation({
    mutationFn: async () => {
      await deleteCollection(createPath(collection.id));
      for (const queryKey of getDetailQueryKeys(collection)) {
        void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      }
      void invalidateOperations(DEPENDENT_OPERATION_IDS);
    },
  });
}
