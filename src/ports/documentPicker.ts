export interface PickedDocument {
  uri: string;
  name: string;
  mimeType: string | null;
  /** Null when the document provider reports no size. */
  sizeBytes: number | null;
}

export interface DocumentPickerOptions {
  mimeType: string;
  allowsMultiple: boolean;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the picker is dismissed. */
  pickDocuments(options: DocumentPickerOptions): Promise<PickedDocument[]>;
}
