export const spamEventSchemas = [] as const;
