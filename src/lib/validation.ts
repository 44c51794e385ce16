import { z } from 'zod';

import { i18n } from '../i18n';

/** A `refine` check that takes its limits from a schema generated from the API. */
export function isAcceptedBy(apiSchema: z.ZodType): (value: unknown) => boolean {
  return (value) => apiSchema.safeParse(value).success;
}

/** The length limits of a generated string schema, for counters and messages. */
export function getLengthLimits(apiSchema: z.ZodString): { min: number; max: number } {
  return { min: apiSchema.minLength ?? 0, max: apiSchema.maxLength ?? Infinity };
}

/** Pasted text can hold invisible control characters, which the API refuses. */
export const typedTextSchema = z
  .string()
  .overwrite((text) => text.replace(/(?![\t\n\r])\p{Cc}/gu, ''))
  .trim();

export function createTitleSchema(apiSchema: z.ZodString) {
  const message = i18n.t('validation.titleLength', getLengthLimits(apiSchema));
  return typedTextSchema.refine(isAcceptedBy(apiSchema), message);
}
