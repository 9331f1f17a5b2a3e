import type { FakePrivateFiles } from './fakePrivateFiles';
import type {
  DocumentPicker,
  DocumentPickerOptions,
  PickedDocument,
} from '../../src/ports/documentPicker';

export interface FakeDocument {
  name: string;
  mimeType: string | null;
  bytes: Uint8Array;
  /** Overrides the size that the provider reports. */
  reportedSizeBytes?: number | null;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Stands for the owner's choice in the picker. By default the picker is dismissed. */
  chooseDocuments: (options: DocumentPickerOptions) => Promise<FakeDocument[]> = async () => [];
  private documentCount = 0;

  constructor(private readonly privateFiles: FakePrivateFiles) {}

  async pickDocuments(options: DocumentPickerOptions): Promise<PickedDocument[]> {
    const documents = await this.chooseDocuments(options);
    return documents.map(({ name, mimeType, bytes, reportedSizeBytes = bytes.length }) => {
      this.documentCount += 1;
      const uri = `content://documents/${this.documentCount}`;
      this.privateFiles.externalFiles.set(uri, bytes);
      return { uri, name, mimeType, sizeBytes: reportedSizeBytes };
    });
  }
}
