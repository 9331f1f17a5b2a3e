/** Reports an unexpected error that must not stop protection. It stays in the device's log. */
export function logError(error: unknown): void {
  console.error(error);
}
