export const notifications = {
  /** Shown in Android's notification settings. */
  channelName: 'Activity',
  unnamedActor: 'A traveller',
  new_follower: {
    title_one: 'New follower',
    title_other: '{{count}} new followers',
    body_one: '{{actor}} started following you.',
    body_other: '{{actor}} and others started following you.',
  },
  framie_matched: {
    title_one: 'Your framie was matched',
    title_other: '{{count}} new matches of your framies',
    body_one: 'A traveller photographed {{subject}}.',
    body_other: 'The latest is {{subject}}.',
  },
  adventure_copied: {
    title_one: 'Your adventure was copied',
    title_other: '{{count}} new copies of your adventures',
    body_one: '{{actor}} copied {{subject}}.',
    body_other: 'The latest is {{subject}}, by {{actor}}.',
  },
  prompt: {
    title: 'Hear how your photos do',
    message:
      'Get a notification when a waiting photo has uploaded, or a traveller matches your framie or follows you. You choose which in Settings.',
    allow: 'Turn on notifications',
  },
} as const;
