export const smsEventSchemas = [] as const;
