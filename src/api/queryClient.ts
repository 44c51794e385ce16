import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../services/system';
import { ApiError } from './ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return error instanceof ApiError && error.isTransient && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
    // The default mode would pause a mutation while offline and leave its button spinning.
    mutations: { networkMode: 'always' },
  },
});

/** Makes React Query follow the device's connectivity and the app's foreground state. */
export async function connectQueryManagers(connectivity: ConnectivityService): Promise<void> {
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  });
  onlineManager.setEventListener((setOnline) =>
    connectivity.subscribe(({ isOnline }) => setOnline(isOnline)),
  );
  onlineManager.setOnline((await connectivity.getState()).isOnline);
}
