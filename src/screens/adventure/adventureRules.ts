import { z } from 'zod';

import { zAdventureCreate } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { getLengthLimits, isAcceptedBy } from '../../lib/validation';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 30;

export const TITLE_LIMITS = getLengthLimits(zAdventureCreate.shape.title);

export const titleFormSchema = z.object({
  title: z
    .string()
    .trim()
    .refine(
      isAcceptedBy(zAdventureCreate.shape.title),
      i18n.t('validation.titleLength', TITLE_LIMITS),
    ),
});
