export interface SpamPorts {
  notificationSource: object | null;
}
