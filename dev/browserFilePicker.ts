import type { DocumentPickerOptions } from '../src/ports/documentPicker';
import type { FakeDocument } from '../test/fakes/fakeDocumentPicker';

async function readDocument(file: File): Promise<FakeDocument> {
  return {
    name: file.name,
    mimeType: file.type || null,
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}

export async function chooseBrowserFiles({
  mimeType,
  allowsMultiple,
}: DocumentPickerOptions): Promise<FakeDocument[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeType,
    multiple: allowsMultiple,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(readDocument));
}
