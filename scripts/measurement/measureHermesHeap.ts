declare const HermesInternal: { getInstrumentedStats(): { js_allocatedBytes: number } };
declare function gc(): void;

/** Returns the live Hermes heap after a collection. It excludes the contents of typed arrays. */
export function measureHermesHeapBytes(): number {
  gc();
  return HermesInternal.getInstrumentedStats().js_allocatedBytes;
}
