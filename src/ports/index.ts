import type { AppLockPorts } from './appLockPorts';
import type { BatteryPorts } from './batteryPorts';
import type { CorePorts } from './corePorts';
import type { HardwarePorts } from './hardwarePorts';
import type { IntruderPorts } from './intruderPorts';
import type { LinkPorts } from './linkPorts';
import type { ProtectionPorts } from './protectionPorts';
import type { ScanPorts } from './scanPorts';
import type { SettingsPorts } from './settingsPorts';
import type { SmsPorts } from './smsPorts';
import type { SpamPorts } from './spamPorts';
import type { VaultPorts } from './vaultPorts';

/** Every device capability. `index.ts` passes the phone's adapters; tests and `dev/` pass fakes. */
export type Ports = CorePorts &
  SettingsPorts &
  IntruderPorts &
  SmsPorts &
  VaultPorts &
  ScanPorts &
  AppLockPorts &
  HardwarePorts &
  LinkPorts &
  SpamPorts &
  ProtectionPorts &
  BatteryPorts;
