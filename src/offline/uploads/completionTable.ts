import type { Rewards } from '../../api/generated';
import type { SqlExecutor } from '../../services/storage';

/** A completed adventure whose Completion screen the user has not seen. */
export interface PendingCompletion {
  sequence: number;
  adventureId: string;
  rewards: Rewards;
}

/** One Completion screen covers every adventure that `rewards` lists. */
export function insertCompletion(database: SqlExecutor, userId: string, rewards: Rewards): void {
  const [adventure] = rewards.completedAdventures;
  if (adventure) {
    database.execute(
      'INSERT INTO pending_completion (user_id, adventure_id, rewards) VALUES (?, ?, ?)',
      [userId, adventure.id, JSON.stringify(rewards)],
    );
  }
}

export function findNextCompletion(
  database: SqlExecutor,
  userId: string,
): PendingCompletion | null {
  const [row] = database.selectRows<Omit<PendingCompletion, 'rewards'> & { rewards: string }>(
    `SELECT sequence, adventure_id AS adventureId, rewards
     FROM pending_completion WHERE user_id = ? ORDER BY sequence LIMIT 1`,
    [userId],
  );
  return row ? { ...row, rewards: JSON.parse(row.rewards) } : null;
}

export function deleteCompletion(database: SqlExecutor, sequence: number): void {
  database.execute('DELETE FROM pending_completion WHERE sequence = ?', [sequence]);
}

export function deleteUserCompletions(database: SqlExecutor, userId: string): void {
  database.execute('DELETE FROM pending_completion WHERE user_id = ?', [userId]);
}
