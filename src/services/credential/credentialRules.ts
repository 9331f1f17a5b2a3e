export const CREDENTIAL_METHODS = ['pin', 'password'] as const;

export type CredentialMethod = (typeof CREDENTIAL_METHODS)[number];

export interface Credential {
  method: CredentialMethod;
  secret: string;
}

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
const MIN_PASSWORD_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

/** Keyboards differ in how they compose accents, and some append a space to a word. */
export function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC').trim();
}

export function isValidCredential({ method, secret }: Credential): boolean {
  if (method === 'pin') {
    return PIN_PATTERN.test(secret);
  }
  return [...normalizeSecret(secret)].length >= MIN_PASSWORD_LENGTH;
}
