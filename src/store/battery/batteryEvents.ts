import { drainAlertSchema, overheatAlertSchema } from '../../services/battery/batteryAlerts';

export const batteryEventSchemas = [drainAlertSchema, overheatAlertSchema] as const;
