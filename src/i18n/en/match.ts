export const match = {
  title: 'Match',
  coverTitle: 'Cover photo',
  stopCaption: 'stop {{number}} of {{stopCount}}',
  takePhoto: 'Take photo',
  flash: 'Flash',
  zoom: '{{zoom}}×',
  zoomLabel: 'Zoom, {{zoom}} times',
  guide: 'Show the cover as a guide',
  reference: 'Cover of {{title}}',
  captureFailed: 'The camera couldn’t take that photo. Try again.',
  allowCamera: 'Allow camera',
  camera: {
    requestable: {
      title: 'Framewalk needs your camera',
      message: 'You take the photo on the spot. The camera only runs while this screen is open.',
    },
    blocked: {
      title: 'Camera access is off',
      message: 'Allow the camera for Framewalk in your phone’s settings, then come back.',
    },
    unavailable: {
      title: 'No camera found',
      message: 'This device has no camera that Framewalk can use.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
  allowLocation: 'Allow location',
  location: {
    permission_requestable: {
      title: 'Where are you standing?',
      message: 'A match counts within {{radius}} of the framie, so Framewalk needs your location.',
    },
    permission_blocked: {
      title: 'Location access is off',
      message:
        'Without it the distance can’t be checked. Turn on location and allow it for Framewalk in settings.',
    },
    permission_approximate: {
      title: 'Turn on precise location',
      message:
        'Framewalk only knows roughly where you are. A match needs to place you within {{radius}}.',
    },
    permission_unavailable: {
      title: 'No location on this device',
      message: 'A match needs GPS to check that you’re within {{radius}} of the framie.',
    },
    services_disabled: {
      title: 'Location is switched off',
      message: 'Turn on location in your phone’s quick settings so the distance can be checked.',
    },
    waiting_for_fix: {
      title: 'Finding your position',
      message: 'This takes a few seconds under open sky. No connection is needed.',
    },
    stale_fix: {
      title: 'Lost the GPS signal',
      message: 'Your last position is too old to count. Step into the open for a fresh one.',
    },
    weak_signal: {
      title: 'Weak GPS signal',
      message:
        'A match needs accuracy of {{maxAccuracy}} or better. Step away from walls and roofs.',
    },
  },
  tooFar: 'Head {{direction}}. Get within {{radius}} to match.',
  directions: {
    north: 'north',
    northEast: 'north-east',
    east: 'east',
    southEast: 'south-east',
    south: 'south',
    southWest: 'south-west',
    west: 'west',
    northWest: 'north-west',
  },
  northInitial: 'N',
  openInMaps: 'Open in maps',
  arrived: 'You’re here. Take the photo.',
  inRange: 'You’re here · {{distance}}',
  accuracy: 'GPS accurate to {{distance}}',
  noFix: 'no GPS position',
  confirm: {
    caption: 'taken {{distance}} away',
    photo: 'Your photo of {{title}}',
    retake: 'Retake',
    use: 'Use photo',
    replacement: 'This replaces your earlier photo and earns no new points.',
    publicCollections_one: 'It will show in your public collection {{titles}}.',
    publicCollections_other: 'It will show in your public collections {{titles}}.',
    unknownCollections: 'Any public collection with the earlier photo will show this one.',
    collectionTitle: '“{{title}}”',
    storeFailed: 'The photo couldn’t be saved. Free up some space on your phone and try again.',
    discardTitle: 'Leave without this photo?',
    discardMessage: 'It isn’t saved yet and won’t count as a match.',
    discard: 'Discard photo',
    keep: 'Keep it',
  },
  saved: {
    offline: 'Photo saved. It will upload when you’re back online.',
    wifi: 'Photo saved. It will upload on Wi-Fi.',
  },
} as const;
