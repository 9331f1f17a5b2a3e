import type { CoreFakes } from './coreFakes';
import type { LinkObservation, LinkReadingScope, LinkSource } from '../../src/ports/linkSource';
import { createEmitter } from '../../src/utils/emitter';

export const BROWSER_PACKAGE_NAME = 'com.android.chrome';
const MESSAGING_PACKAGE_NAME = 'com.whatsapp';

export class FakeLinkSource implements LinkSource {
  /** The apps that received Back. While Lapwing is in front, no app does. */
  readonly backPackageNames: string[] = [];
  /** Simulates a page that traps Back with its own history entries. */
  isBackIgnored = false;
  private readonly openUrlsByPackageName = new Map<string, string>();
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
    if (!this.isBackIgnored) {
      this.openUrlsByPackageName.delete(packageName);
    }
  }

  requestObservation(packageName: string): void {
    const url = this.openUrlsByPackageName.get(packageName);
    if (url !== undefined) {
      this.reportUrls({ origin: 'addressBar', packageName, urls: [url], hasInteraction: false });
    }
  }

  openUrl(url: string, packageName = BROWSER_PACKAGE_NAME): void {
    this.openUrlsByPackageName.set(packageName, url);
    this.reportUrls({ origin: 'addressBar', packageName, urls: [url], hasInteraction: true });
  }

  redirectToUrl(url: string, packageName = BROWSER_PACKAGE_NAME): void {
    this.openUrlsByPackageName.set(packageName, url);
    this.requestObservation(packageName);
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
