import { useDeleteOldExport } from '../api/exportFile';
import { useMe } from '../api/me';
import { useLiveUpdates } from '../live/useLiveUpdates';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { useOfflineEffects } from '../offline/useOfflineEffects';

/** Mounted while a user with a profile is signed in and navigation is ready. */
export function SignedInEffects() {
  // Refreshes the user on launch and resume, which also detects a revoked session.
  useMe();
  useOfflineEffects();
  useLiveUpdates();
  useDeleteOldExport();
  return <NotificationPrompt />;
}
