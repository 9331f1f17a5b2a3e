import type { BackgroundPolicy } from './backgroundPolicy';

export interface ProtectionPorts {
  backgroundPolicy: BackgroundPolicy | null;
}
