export const CATEGORIES = ['landmark', 'nature', 'art', 'food', 'viewpoint', 'other'] as const;

export type Category = (typeof CATEGORIES)[number];
