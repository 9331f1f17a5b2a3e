export const batteryEventSchemas = [] as const;
