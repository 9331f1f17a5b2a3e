/** A time that the owner cannot change. Two values are comparable when `bootCount` is equal. */
export interface MonotonicTime {
  bootCount: number;
  /** Time since boot, including deep sleep. */
  elapsedMs: number;
}

export interface Clock {
  getWallTimeMs(): number;
  getMonotonicTime(): MonotonicTime;
}
