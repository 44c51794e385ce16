export const moderation = {
  report: {
    title: { framie: 'Report this framie', collection: 'Report this collection' },
    caption: 'its owner won’t see who reported it',
    reasonLabel: 'Reason',
    detailsLabel: 'What’s wrong?',
    detailsError: 'Tell us what’s wrong, in up to {{max}} characters.',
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
} as const;
