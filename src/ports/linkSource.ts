import type { Subscribe } from './subscription';

export const LINK_ORIGINS = ['addressBar', 'message'] as const;

export type LinkOrigin = (typeof LINK_ORIGINS)[number];

/** The URLs that one app shows. It is reported when they change and when the app reappears. */
export interface LinkObservation {
  origin: LinkOrigin;
  packageName: string;
  /** As displayed, so the scheme can be missing. Text that is being typed is left out. */
  urls: string[];
  /** Time since boot. */
  elapsedMs: number;
  /** Whether the owner tapped, scrolled or typed since the previous observation. */
  hasInteraction: boolean;
}

export interface LinkReadingScope {
  /** View ids in the form `<package>:id/<name>`. */
  addressBarIds: string[];
  messagingPackageNames: string[];
}

export interface LinkSource {
  /** The scope survives the process, until `stopReading`. */
  startReading(scope: LinkReadingScope): void;
  stopReading(): void;
  isReading(): boolean;
  onObservation: Subscribe<LinkObservation>;
  /** Presses Back once `packageName` is the active window again; gives up after 2 s. */
  navigateBack(packageName: string): void;
  /** Reports the URLs that `packageName` shows now, even if they have not changed. */
  requestObservation(packageName: string): void;
}
