import { z } from 'zod';

import type { CollectionDetail, OwnAdventure } from '../../api/generated';
import { zCollectionCreate, zVisibility } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { createTitleSchema, getLengthLimits } from '../../lib/validation';

const apiFields = zCollectionCreate.shape;

export const TITLE_LIMITS = getLengthLimits(apiFields.title);
export const MAX_PHOTO_COUNT = z.toJSONSchema(apiFields.matchIds).maxItems ?? Infinity;

const photoSchema = z.object({ matchId: z.string(), path: z.string(), title: z.string() });

export const collectionSchema = z.object({
  title: createTitleSchema(apiFields.title),
  photos: z.array(photoSchema).min(1, i18n.t('collection:editor.photosRequired')),
  visibility: zVisibility,
});

export type CollectionValues = z.infer<typeof collectionSchema>;
export type SelectedPhoto = z.infer<typeof photoSchema>;

export const EMPTY_VALUES: CollectionValues = { title: '', photos: [], visibility: 'private' };

export function getCollectionValues({
  title,
  items,
  visibility,
}: CollectionDetail): CollectionValues {
  const photos = items.map(({ matchId, photoPath, framieTitle }) => ({
    matchId,
    path: photoPath,
    title: framieTitle ?? i18n.t('collection:untitledPhoto'),
  }));
  return { title, photos, visibility };
}

/** The adventure's title, and its matched photos in stop order. */
export function getAdventureValues({ title, stops }: OwnAdventure): CollectionValues {
  const photos = stops.flatMap((stop) =>
    stop.match ? [{ matchId: stop.match.id, path: stop.match.photoPath, title: stop.title }] : [],
  );
  return { ...EMPTY_VALUES, title, photos };
}

export function removePhoto(photos: SelectedPhoto[], matchId: string): SelectedPhoto[] {
  return photos.filter((photo) => photo.matchId !== matchId);
}

export function movePhoto(
  photos: SelectedPhoto[],
  photo: SelectedPhoto,
  toIndex: number,
): SelectedPhoto[] {
  const otherPhotos = removePhoto(photos, photo.matchId);
  return [...otherPhotos.slice(0, toIndex), photo, ...otherPhotos.slice(toIndex)];
}
