import type { Rewards } from '../api/generated';

export function sumRewardPoints({ pointEvents }: Rewards): number {
  return pointEvents.reduce((sum, event) => sum + event.points, 0);
}
