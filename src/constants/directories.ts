/** The top-level directories of `PrivateFiles`. */
export const DIRECTORIES = {
  /** Ciphertext under an abandoned `masterKey`, one subdirectory for each fresh start. */
  archive: 'archive',
  intruders: 'intruders',
  keys: 'keys',
  signatures: 'signatures',
  sounds: 'sounds',
  /** Partial files and temporary plaintext. Deleted at every start. */
  staging: 'staging',
  vault: 'vault',
} as const;
