/** Logs the failure of a native call whose port promises not to throw. */
export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, error);
}
