export interface SmsPorts {
  smsGateway: object | null;
}
