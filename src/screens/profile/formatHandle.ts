import type { UserSummary } from '../../api/generated';

/** "@atlas". The handle is null only before profile setup. */
export function formatHandle({ handle }: Pick<UserSummary, 'handle'>): string {
  return handle === null ? '' : `@${handle}`;
}
