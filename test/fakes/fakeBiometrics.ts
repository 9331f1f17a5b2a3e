import type { BiometricKind, BiometricReadResult, Biometrics } from '../../src/ports/biometrics';

export class FakeBiometrics implements Biometrics {
  kind: BiometricKind = 'fingerprint';
  hasEnrollment = true;
  /** How each prompt ends. */
  promptOutcome: 'success' | 'cancelled' | 'unavailable' = 'success';
  promptCount = 0;
  /** Set it to null to simulate the enrollment of another fingerprint. */
  secret: string | null = null;

  async getKind(): Promise<BiometricKind> {
    return this.kind;
  }

  async isEnrolled(): Promise<boolean> {
    return this.hasEnrollment;
  }

  async storeSecret(secret: string): Promise<boolean> {
    this.promptCount += 1;
    if (!this.hasEnrollment || this.promptOutcome !== 'success') {
      return false;
    }
    this.secret = secret;
    return true;
  }

  async readSecret(): Promise<BiometricReadResult> {
    if (this.secret === null) {
      return { status: 'invalidated' };
    }
    this.promptCount += 1;
    return this.promptOutcome === 'success'
      ? { status: 'success', secret: this.secret }
      : { status: this.promptOutcome };
  }

  async deleteSecret(): Promise<void> {
    this.secret = null;
  }
}
