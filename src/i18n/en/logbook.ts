export const logbook = {
  title: 'Logbook',
  placeCount_one: '{{count, number}} place',
  placeCount_other: '{{count, number}} places',
  countryCount_one: '{{count}} country',
  countryCount_other: '{{count}} countries',
  noPlaces: 'no places yet',
} as const;
