import { useEffect } from 'react';

import { announceMessage } from '../components/announceMessage';

/** Has the screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
