export const hardwareEventSchemas = [] as const;
