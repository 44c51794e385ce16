export const map = {
  attribution: '© OpenStreetMap',
  noStreetDetail: 'No street detail here',
  loadFailed: 'The map didn’t load.',
  openMapsFailed: 'No maps app could open this spot.',
  retry: 'Retry',
  scale: 'Map scale: {{distance}}',
  userPosition: 'Your position',
  matchedPin: '{{title}}, matched',
  cluster: '{{title}} and {{count}} more',
  stop: 'Stop {{number}}: {{title}}',
  matchedStop: 'Stop {{number}}: {{title}}, matched',
};
