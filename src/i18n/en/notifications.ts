export const notifications = {
  /** Shown in Android's notification settings. */
  channelName: 'Activity',
} as const;
