import { zCategory } from '../api/generated/zod.gen';

export type { Category } from '../api/generated';

export const CATEGORIES = zCategory.options;
