import { z } from 'zod';

import type { ReportTargetType } from '../../api/generated';
import { zReportCreate } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import { getLengthLimits, isAcceptedBy, typedTextSchema } from '../../lib/validation';

/** These codes are stored as the report's reason, so that equal reasons group in any language. */
const REASON_CODES = ['offensive', 'privacy', 'wrong_place', 'copyright', 'spam'] as const;

type ReasonCode = (typeof REASON_CODES)[number];
export type ReasonChoice = ReasonCode | 'other';

export const MAX_REASON_LENGTH = getLengthLimits(zReportCreate.shape.reason).max;

export function isReasonCode(reason: string): reason is ReasonCode {
  return REASON_CODES.some((code) => code === reason);
}

export function getReasonChoices(targetType: ReportTargetType): ReasonChoice[] {
  const codes = REASON_CODES.filter((code) => targetType === 'framie' || code !== 'wrong_place');
  return [...codes, 'other'];
}

/** Outputs the reason to send: the chosen code, or the typed text for `other`. */
export const reportFormSchema = z
  .object({ choice: z.enum([...REASON_CODES, 'other']).nullable(), details: typedTextSchema })
  .refine(
    ({ choice, details }) =>
      choice !== 'other' || isAcceptedBy(zReportCreate.shape.reason)(details),
    {
      path: ['details'],
      error: () => i18n.t('moderation:report.detailsError', { max: MAX_REASON_LENGTH }),
    },
  )
  .transform(({ choice, details }) => ({
    reason: choice === null || choice === 'other' ? details : choice,
  }));
