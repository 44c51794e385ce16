import { useMutation, useQuery } from '@tanstack/react-query';

import { type NotificationPreferences, updateNotificationPreferences } from './generated';
import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
} from './generated/@tanstack/react-query.gen';
import { replaceQueryData } from './operations';

export type NotificationPreferenceName = keyof NotificationPreferences;

export function useNotificationPreferences() {
  return useQuery(getNotificationPreferencesOptions());
}

export function useUpdateNotificationPreference(
  name: NotificationPreferenceName,
  onError: (error: unknown) => void,
) {
  return useMutation({
    // Mutations of one scope run in order, so the server keeps the last value.
    scope: { id: 'notificationPreferences' },
    mutationFn: async (isEnabled: boolean) => {
      const { data } = await updateNotificationPreferences({ body: { [name]: isEnabled } });
      await replaceQueryData(getNotificationPreferencesQueryKey(), data);
    },
    onError,
  });
}
