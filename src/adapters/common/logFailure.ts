/** Logs the failure of a native call whose port promises not to throw. */
export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, error);
}

export function runLoggingFailure(operationName: string, operation: () => void): void {
  try {
    operation();
  } catch (error) {
    logFailure(operationName, error);
  }
}
