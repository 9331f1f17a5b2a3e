export const scanEventSchemas = [] as const;
