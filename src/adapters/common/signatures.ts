import type {
  BundledSignatures,
  SignatureList,
  SignatureSource,
  TrackerList,
} from '../../ports/signatures';

/** Uses `require`, because an import would load both files at start-up. */
export const bundledSignatures: BundledSignatures = {
  getSignatureList: () => require('../../../assets/generated/signatures.json') as SignatureList,
  getTrackers: () => require('../../../assets/generated/trackers.json') as TrackerList,
};

/** A release has no network access: new signatures arrive with an update of the app. */
export const signatureSource: SignatureSource = {
  getLatestList: () => Promise.resolve(null),
};
