import type { z } from 'zod';

/** A `refine` check that takes its limits from a schema generated from the API. */
export function isAcceptedBy(apiSchema: z.ZodType): (value: unknown) => boolean {
  return (value) => apiSchema.safeParse(value).success;
}
