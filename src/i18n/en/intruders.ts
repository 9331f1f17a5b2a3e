export const intruders = {} as const;
