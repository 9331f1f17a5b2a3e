import type { ShareSheetControl } from '../../src/ports/fileSharing';

export class FakeShareSheetControl implements ShareSheetControl {
  isSheetOpen = false;

  dismissShareSheet(): void {
    this.isSheetOpen = false;
  }
}
