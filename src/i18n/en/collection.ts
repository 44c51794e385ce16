export const collection = {
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  private: 'Private',
} as const;
