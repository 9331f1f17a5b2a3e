import type { CoreFakes } from './coreFakes';
import type { LinkObservation, LinkReadingScope, LinkSource } from '../../src/ports/linkSource';
import { createEmitter } from '../../src/utils/emitter';

export const BROWSER_PACKAGE_NAME = 'com.android.chrome';
export const MESSAGING_PACKAGE_NAME = 'com.whatsapp';

export class FakeLinkSource implements LinkSource {
  /** The apps that received Back. While Lapwing is in front, no app does. */
  readonly backPackageNames: string[] = [];
  private scope: LinkReadingScope | null = null;
  private readonly observations = createEmitter<LinkObservation>();
  private readonly core: CoreFakes;

  readonly onObservation = this.observations.subscribe;

  constructor(core: CoreFakes) {
    this.core = core;
  }

  startReading(scope: LinkReadingScope): void {
    this.scope = scope;
  }

  stopReading(): void {
    this.scope = null;
  }

  isReading(): boolean {
    return this.scope !== null;
  }

  navigateBack(packageName: string): void {
    if (!this.core.appLifecycle.isForeground()) {
      this.backPackageNames.push(packageName);
    }
  }

  openUrl(url: string, packageName = BROWSER_PACKAGE_NAME): void {
    this.reportUrls({ origin: 'addressBar', packageName, urls: [url], hasInteraction: true });
  }

  redirectToUrl(url: string, packageName = BROWSER_PACKAGE_NAME): void {
    this.reportUrls({ origin: 'addressBar', packageName, urls: [url], hasInteraction: false });
  }

  showMessageUrls(urls: string[], packageName = MESSAGING_PACKAGE_NAME): void {
    this.reportUrls({ origin: 'message', packageName, urls, hasInteraction: true });
  }

  private reportUrls(observation: Omit<LinkObservation, 'elapsedMs'>): void {
    const { elapsedMs } = this.core.clock.getMonotonicTime();
    if (this.isReading()) {
      this.core.eventQueue.enqueueEvent(() =>
        this.observations.emit({ ...observation, elapsedMs }),
      );
    }
  }
}
