import { useEffect } from 'react';

import { ApiError } from '../api/ApiError';
import { deleteCurrentUser, getUserExistence } from '../api/generated';
import { showToast } from '../components/toast';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { i18n } from '../i18n';
import { deleteAccountDrafts } from '../offline/drafts/draftStorage';
import { discardAccountUploads } from '../offline/uploads/enqueue';
import type { Services } from '../services';
import { useServices } from '../services/ServicesContext';
import { endSession } from './sessionLifecycle';
import { getSession, useSessionStore } from './sessionStore';

/** Deletes what a sign-out keeps. The row goes last, so that a later launch finishes after a kill. */
async function completeDeletion(services: Services, userId: string): Promise<void> {
  await Promise.all([discardAccountUploads(userId), deleteAccountDrafts(services, userId)]);
  services.database.execute('DELETE FROM pending_account_deletion WHERE user_id = ?', [userId]);
  if (!getSession()) {
    showToast({ message: i18n.t('settings:deletion.done') });
  }
}

/** Records the request first: the server can delete the account although no response arrives. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  services.database.execute('INSERT OR IGNORE INTO pending_account_deletion VALUES (?)', [userId]);
  await deleteCurrentUser();
  await Promise.all([endSession(services), completeDeletion(services, userId)]);
}

/** A 401 proves nothing, because an expired or revoked session of an existing account gets one too. */
async function isAccountDeleted(userId: string): Promise<boolean> {
  try {
    const { data } = await getUserExistence({ path: { user_id: userId } });
    return data.exists === false;
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** An existing account keeps its row, because the server may still be handling the request. */
async function resumeDeletions(services: Services): Promise<void> {
  const rows = services.database.selectRows<{ userId: string }>(
    'SELECT user_id AS userId FROM pending_account_deletion',
  );
  for (const { userId } of rows) {
    if (userId !== getSession()?.user.id && (await isAccountDeleted(userId))) {
      await completeDeletion(services, userId);
    }
  }
}

/** Finishes each deletion whose response was lost, once the next 401 has ended its session. */
export function useResumeAccountDeletions(): void {
  const services = useServices();
  const userId = useSessionStore((state) => state.session?.user.id);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) {
      resumeDeletions(services).catch((error: unknown) =>
        console.warn('Cannot finish an account deletion', error),
      );
    }
  }, [isForeground, isOnline, services, userId]);
}
