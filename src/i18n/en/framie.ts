export const framie = {} as const;
