import type { TextSharing } from '../../src/ports/textSharing';

export class FakeTextSharing implements TextSharing {
  readonly sharedTexts: string[] = [];
  shouldFail = false;

  async shareText(text: string): Promise<void> {
    if (this.shouldFail) {
      throw new Error('The share sheet failed to open');
    }
    this.sharedTexts.push(text);
  }
}
