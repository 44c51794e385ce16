import type { z } from 'zod';

/** A `refine` check that takes its limits from a schema generated from the API. */
export function isAcceptedBy(apiSchema: z.ZodType): (value: unknown) => boolean {
  return (value) => apiSchema.safeParse(value).success;
}

/** The length limits of a generated string schema, for counters and messages. */
export function getLengthLimits(apiSchema: z.ZodString): { min: number; max: number } {
  return { min: apiSchema.minLength ?? 0, max: apiSchema.maxLength ?? Infinity };
}
