import type { Rewards } from '../api/generated';

// For display only: the server awards points.
export const FIRST_MATCH_POINTS = 20;
export const FRAMIE_CREATION_POINTS = 10;
/** The award for the smallest adventure, which has two stops. */
export const MIN_COMPLETION_POINTS = 60;

export function sumRewardPoints({ pointEvents }: Rewards): number {
  return pointEvents.reduce((sum, event) => sum + event.points, 0);
}
