export const adventure = {
  status: { active: 'Active', draft: 'Draft', completed: 'Completed' },
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  progress: '{{matchedCount}} of {{stopCount}} matched',
  newAdventure: 'New adventure',
  planWalk: 'Plan a walk',
  picker: {
    title: 'Add to adventure',
    empty: 'An adventure is a set of places to walk to and photograph. Begin one with this framie.',
    added: 'Added to {{title}}',
    alreadyAdded: 'Already in this adventure',
    started: 'Already started, so its stops are fixed',
    full: 'Full: an adventure holds {{count}} stops',
    showMore: 'Show more',
  },
} as const;
