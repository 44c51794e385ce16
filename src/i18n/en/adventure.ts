export const adventure = {} as const;
