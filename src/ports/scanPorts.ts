import type { PackageInventory } from './packageInventory';
import type { BundledSignatures, SignatureSource } from './signatures';

export interface ScanPorts {
  bundledSignatures: BundledSignatures;
  packageInventory: PackageInventory | null;
  signatureSource: SignatureSource;
}
