export const spam = {} as const;
