export const intruderEventSchemas = [] as const;
