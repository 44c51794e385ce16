import type { z } from 'zod';

import type { FramieDetail } from '../../../api/generated';
import { zFramieCreate } from '../../../api/generated/zod.gen';
import { i18n } from '../../../i18n';
import {
  createTitleSchema,
  getLengthLimits,
  isAcceptedBy,
  typedTextSchema,
} from '../../../lib/validation';
import {
  type FramieDraft,
  framieDraftSchema,
  getCoverFileName,
} from '../../../offline/drafts/framieDraft';

const t = i18n.getFixedT(null, 'framie');

const apiTitle = zFramieCreate.shape.title;
const apiDescription = zFramieCreate.shape.description.unwrap().unwrap();

export const TITLE_LIMITS = getLengthLimits(apiTitle);
export const DESCRIPTION_MAX_LENGTH = getLengthLimits(apiDescription).max;

const { position, cover } = framieDraftSchema.shape;

export const framieFormSchema = framieDraftSchema.extend({
  title: createTitleSchema(apiTitle),
  description: typedTextSchema.refine(
    isAcceptedBy(apiDescription),
    t('validation.description', { max: DESCRIPTION_MAX_LENGTH }),
  ),
  position: position.refine((value) => value !== null, t('validation.position')),
  cover: cover.refine((value) => value !== null, t('validation.cover')),
});

export type FramieValues = z.output<typeof framieFormSchema>;

export function createInitialDraft(framie: FramieDetail | null): FramieDraft {
  if (!framie) {
    return { title: '', description: '', category: 'landmark', position: null, cover: null };
  }
  const { title, description, category, lat, lng, coverPath } = framie;
  return { title, description, category, position: { lat, lng }, cover: { path: coverPath } };
}

/** A new framie's position alone is not a change: the GPS fills it in. */
export function hasChanges(draft: FramieDraft, initialDraft: FramieDraft): boolean {
  const hasMovedPin =
    initialDraft.position !== null &&
    (draft.position?.lat !== initialDraft.position.lat ||
      draft.position.lng !== initialDraft.position.lng);
  return (
    hasMovedPin ||
    getCoverFileName(draft) !== null ||
    draft.title !== initialDraft.title ||
    draft.description !== initialDraft.description ||
    draft.category !== initialDraft.category
  );
}
