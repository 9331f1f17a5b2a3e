export const linkEventSchemas = [] as const;
