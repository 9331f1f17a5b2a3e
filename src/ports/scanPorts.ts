export interface ScanPorts {
  packageInventory: object | null;
}
