export interface HardwarePorts {
  hardwareUseSource: object | null;
}
