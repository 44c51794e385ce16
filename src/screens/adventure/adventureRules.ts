import { z } from 'zod';

import type { OwnStop } from '../../api/generated';
import { zAdventureCreate } from '../../api/generated/zod.gen';
import { createTitleSchema, getLengthLimits } from '../../lib/validation';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 30;

export const TITLE_LIMITS = getLengthLimits(zAdventureCreate.shape.title);

export const titleFormSchema = z.object({ title: createTitleSchema(zAdventureCreate.shape.title) });

/** The stops that count towards the route and the progress. */
export function selectAvailableStops(stops: readonly OwnStop[]): OwnStop[] {
  return stops.filter(({ isAvailable }) => isAvailable);
}
