import type { AdventureStatus, OwnAdventureSummary } from '../../../api/generated';

export const STATUS_ORDER = ['active', 'draft', 'completed'] as const;

export type AdventureListRow =
  | { kind: 'header'; key: string; status: AdventureStatus }
  | { kind: 'adventure'; key: string; adventure: OwnAdventureSummary };

/** One header for each status that has adventures, followed by those adventures. */
export function createListRows(adventures: OwnAdventureSummary[]): AdventureListRow[] {
  return STATUS_ORDER.flatMap((status): AdventureListRow[] => {
    const rows = adventures
      .filter((adventure) => adventure.status === status)
      .map((adventure) => ({ kind: 'adventure' as const, key: adventure.id, adventure }));
    return rows.length > 0 ? [{ kind: 'header', key: status, status }, ...rows] : [];
  });
}
