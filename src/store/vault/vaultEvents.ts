export const vaultEventSchemas = [] as const;
