import { createDocumentPicker } from '../../../src/adapters/common/documentPicker';

async function pickDocuments(result) {
  const getDocumentAsync = jest.fn(async () => result);
  const picker = createDocumentPicker({ getDocumentAsync });
  const documents = await picker.pickDocuments({ mimeType: 'audio/*', allowsMultiple: false });
  return { documents, getDocumentAsync };
}

it('resolves to no documents when the picker is dismissed', async () => {
  const { documents } = await pickDocuments({ canceled: true, assets: null });

  expect(documents).toEqual([]);
});

it('reports fields that the provider omits as null', async () => {
  const asset = { uri: 'content://documents/1', name: 'horn' };

  const { documents } = await pickDocuments({ canceled: false, assets: [asset] });

  expect(documents).toEqual([{ ...asset, mimeType: null, sizeBytes: null }]);
});

it('asks for no copy in the cache', async () => {
  const { getDocumentAsync } = await pickDocuments({ canceled: true, assets: null });

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'audio/*',
    multiple: false,
    copyToCacheDirectory: false,
  });
});
