import { z } from 'zod';

import { zCategory } from '../../api/generated/zod.gen';

/** What the form holds and a stored draft restores. Any field can still be incomplete. */
export const framieDraftSchema = z.object({
  title: z.string(),
  description: z.string(),
  category: zCategory,
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** A new photo in the documents directory, or the edited framie's media path. */
  cover: z.union([z.object({ photoId: z.string() }), z.object({ path: z.string() })]).nullable(),
});

export type FramieDraft = z.infer<typeof framieDraftSchema>;

export function getDraftPhotoFileName(photoId: string): string {
  return `drafts/${photoId}.jpg`;
}

export function getCoverPhotoId(draft: Pick<FramieDraft, 'cover'>): string | null {
  return draft.cover && 'photoId' in draft.cover ? draft.cover.photoId : null;
}

export function getCoverFileName(draft: Pick<FramieDraft, 'cover'>): string | null {
  const photoId = getCoverPhotoId(draft);
  return photoId && getDraftPhotoFileName(photoId);
}

export function getCoverPath(draft: Pick<FramieDraft, 'cover'>): string | null {
  return draft.cover && 'path' in draft.cover ? draft.cover.path : null;
}
