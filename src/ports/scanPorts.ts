import type { PackageInventory } from './packageInventory';
import type { BundledSignatures, SignatureSource } from './signatures';
import type { SystemInspector } from './systemInspector';
import type { WifiInspector } from './wifiInspector';

export interface ScanPorts {
  bundledSignatures: BundledSignatures;
  packageInventory: PackageInventory | null;
  signatureSource: SignatureSource;
  systemInspector: SystemInspector;
  wifiInspector: WifiInspector;
}
