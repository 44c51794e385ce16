export const errors = {
  offline: 'You’re offline. Connect to the internet and try again.',
  timeout: 'The connection is too slow right now. Try again.',
  unreachable: 'Can’t reach Framewalk. Check your connection and try again.',
  unknown: 'Something went wrong on our side. Try again in a moment.',
} as const;
