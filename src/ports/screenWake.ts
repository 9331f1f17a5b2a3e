export interface ScreenWake {
  /** Keeps the display on while the app is visible. Never throws. */
  setKeepAwake(shouldKeepAwake: boolean): void;
}
