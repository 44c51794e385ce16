export const moderation = {
  report: {
    title: { framie: 'Report this framie', collection: 'Report this collection' },
    caption: 'its owner won’t see who reported it',
    reasonLabel: 'Reason',
    detailsLabel: 'What’s wrong?',
    detailsError: 'Tell us what’s wrong, in up to {{max}} characters.',
    showReasons: 'Choose from the list',
    send: 'Send report',
    sent: 'Thanks. A moderator will take a look.',
    alreadyReported: 'You’ve already reported this. A moderator will take a look.',
  },
  reasons: {
    offensive: 'Offensive or unsafe',
    privacy: 'Invades someone’s privacy',
    wrong_place: 'Wrong place or duplicate',
    copyright: 'Someone else’s photo',
    spam: 'Spam or advertising',
    other: 'Something else',
  },
  title: 'Moderation',
  caption: 'framies and collections',
  lists: {
    reported: {
      name: 'Reported',
      emptyTitle: 'All clear',
      emptyMessage: 'No reports are waiting. New ones appear here as they come in.',
      emptyAction: 'See what’s hidden',
    },
    hidden: {
      name: 'Hidden',
      emptyTitle: 'Nothing is hidden',
      emptyMessage: 'Whatever a moderator hides is listed here, and can be restored.',
      emptyAction: 'See reports',
    },
  },
  forbidden: {
    title: 'For moderators only',
    message: 'Seen something wrong? Report it from its menu.',
    action: 'Go back',
  },
  card: {
    framie: 'framie',
    collection: 'collection',
    viewPhotos: 'View photos of {{title}}',
    reportCount_one: '{{count, number}} report',
    reportCount_other: '{{count, number}} reports',
    hidden: 'Hidden',
    reportedAt: 'first reported {{date}}',
    hiddenAt: 'hidden {{date}}',
    quotedReason: '“{{reason}}”',
  },
  decisions: {
    hide: { action: 'Hide', label: 'Hide {{title}}', done: '{{title}} is hidden.' },
    dismiss: {
      action: 'Dismiss',
      label: 'Dismiss reports of {{title}}',
      done: 'Reports dismissed. {{title}} stays visible.',
    },
    restore: { action: 'Restore', label: 'Restore {{title}}', done: '{{title}} is restored.' },
  },
  hideConfirmation: {
    title: 'Hide “{{title}}”?',
    framie:
      'It leaves the map and search, and stops counting in unfinished adventures. Its creator sees that a moderator hid it. You can restore it later.',
    collection:
      'It leaves search, and its shared link stops working. Its owner sees that a moderator hid it. You can restore it later.',
  },
} as const;
