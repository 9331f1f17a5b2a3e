export const appLockEventSchemas = [] as const;
