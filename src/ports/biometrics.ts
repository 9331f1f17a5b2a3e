export type BiometricReadResult =
  | { status: 'success'; secret: string }
  /** The prompt was dismissed. */
  | { status: 'cancelled' }
  /** The sensor is locked out, or the prompt could not be shown. */
  | { status: 'unavailable' }
  /** The secret is absent, for example because a fingerprint was enrolled after it was stored. */
  | { status: 'invalidated' };

/** `face` only on a phone that has no fingerprint sensor. */
export type BiometricKind = 'face' | 'fingerprint';

/** One keystore entry behind a strong biometric. The phone's own PIN never opens it. */
export interface Biometrics {
  getKind(): Promise<BiometricKind>;
  isEnrolled(): Promise<boolean>;
  /** Resolves to false when the prompt is dismissed or fails. */
  storeSecret(secret: string, promptTitle: string): Promise<boolean>;
  readSecret(promptTitle: string): Promise<BiometricReadResult>;
  deleteSecret(): Promise<void>;
}
