export const SIGNATURE_KINDS = [
  'package',
  'certificate',
  'permissionCombo',
  'domain',
  'urlPattern',
] as const;

export const THREAT_CATEGORIES = [
  'stalkerware',
  'spyware',
  'monitoring',
  'phishing',
  'permissions',
] as const;

export type ThreatCategory = (typeof THREAT_CATEGORIES)[number];

export interface Signature {
  kind: (typeof SIGNATURE_KINDS)[number];
  /** signatures/README.md gives the format of each kind. `kind` and `value` identify a signature. */
  value: string;
  severity: 1 | 2 | 3;
  category: ThreatCategory;
  /** The name of the family or rule. */
  name: string;
}

export interface SignatureList {
  /** The date of the data, as the number YYYYMMDD. */
  listVersion: number;
  /** Includes the domains. */
  entryCount: number;
  /** Every kind except `domain`. */
  signatures: Signature[];
  /** Lowercase ASCII domains, sorted and joined by `\n`, so that loading them parses nothing. */
  phishingDomains: string;
  spywareDomains: string;
}

export interface Tracker {
  name: string;
  /** Class name prefixes. One that starts with a dot matches anywhere in a class name. */
  classPatterns: string[];
}

/** Separate from `SignatureList`, because its licence differs. */
export interface TrackerList {
  attribution: string;
  items: Tracker[];
}

/** The data in the app's bundle. The first call of each method loads it. */
export interface BundledSignatures {
  getSignatureList(): SignatureList;
  getTrackers(): TrackerList;
}

export interface SignatureUpdate {
  /** Becomes `listVersion`. */
  version: number;
  items: Signature[];
}

export interface SignatureSource {
  /** Resolves to null when the source has no list. Rejects when it is offline or refuses. */
  getLatestList(): Promise<SignatureUpdate | null>;
}
