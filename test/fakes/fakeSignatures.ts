import type {
  BundledSignatures,
  Signature,
  SignatureList,
  SignatureSource,
  SignatureUpdate,
  TrackerList,
} from '../../src/ports/signatures';
import { createSignature, createSignatureList } from '../builders';

/** Made-up threats, all of which the fake bundled list contains. */
export const FAKE_THREATS = {
  stalkerwarePackageName: 'com.example.shadowtrack',
  stalkerwareCertificateDigest: 'ba'.repeat(20),
  spywarePackageName: 'com.example.nightjar',
  monitoringPackageName: 'com.example.familybeacon',
  phishingDomain: 'parcel-redelivery.example',
  spywareDomain: 'nightjar-update.example',
  /** Matches, for example, `blog.example/wp-includes/bank/signin`. */
  urlPattern: '/wp-includes/*/signin',
};

function createCombination(name: string, value: string): Signature {
  return { kind: 'permissionCombo', value, severity: 1, category: 'permissions', name };
}

const PHISHING = { category: 'phishing', name: 'Phishing' } as const;
const SPYWARE = { category: 'spyware', name: 'Nightjar' } as const;

export const FAKE_SIGNATURES: Signature[] = [
  createSignature({ value: FAKE_THREATS.stalkerwarePackageName }),
  createSignature({ kind: 'certificate', value: FAKE_THREATS.stalkerwareCertificateDigest }),
  createSignature({ ...SPYWARE, value: FAKE_THREATS.spywarePackageName }),
  createSignature({
    value: FAKE_THREATS.monitoringPackageName,
    severity: 2,
    category: 'monitoring',
    name: 'Family Beacon',
  }),
  createSignature({ ...PHISHING, kind: 'domain', value: FAKE_THREATS.phishingDomain }),
  createSignature({ ...SPYWARE, kind: 'domain', value: FAKE_THREATS.spywareDomain }),
  createSignature({ ...PHISHING, kind: 'urlPattern', value: FAKE_THREATS.urlPattern }),
  createCombination(
    'smsAndAccessibility',
    'READ_SMS|RECEIVE_SMS|SEND_SMS+BIND_ACCESSIBILITY_SERVICE',
  ),
  createCombination('deviceAdminAndOverlay', 'BIND_DEVICE_ADMIN+SYSTEM_ALERT_WINDOW'),
  createCombination('recordingAndBootStart', 'CAMERA+RECORD_AUDIO+RECEIVE_BOOT_COMPLETED'),
];

export class FakeBundledSignatures implements BundledSignatures {
  signatureList = createSignatureList(FAKE_SIGNATURES);
  trackers: TrackerList = {
    attribution: 'Made-up trackers',
    items: [
      { name: 'AdHarbor', classPatterns: ['com.example.adharbor.'] },
      { name: 'Metricly', classPatterns: ['com.example.metricly.'] },
      { name: 'PinPoint Audience', classPatterns: ['.pinpointsdk.'] },
    ],
  };
  listLoadCount = 0;

  getSignatureList(): SignatureList {
    this.listLoadCount += 1;
    return this.signatureList;
  }

  getTrackers(): TrackerList {
    return this.trackers;
  }
}

export class FakeSignatureSource implements SignatureSource {
  latestList: SignatureUpdate | null = null;
  isOffline = false;

  async getLatestList(): Promise<SignatureUpdate | null> {
    if (this.isOffline) {
      throw new Error('getLatestList failed because isOffline is true');
    }
    return this.latestList;
  }
}
