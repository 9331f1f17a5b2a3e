import { createIosGalleryWriter } from '../../../src/adapters/ios/galleryWriter';
import { FakePrivateFiles } from '../../fakes/fakePrivateFiles';

async function createDraft() {
  const privateFiles = new FakePrivateFiles();
  const Asset = { create: async (uri) => ({ getUri: async () => `${uri}.published` }) };
  const writer = createIosGalleryWriter({ Asset }, privateFiles);
  return { privateFiles, writer, draftUri: await writer.createDraft('a.jpg', 'image/jpeg') };
}

describe('createIosGalleryWriter', () => {
  it('stages a draft under its final name', async () => {
    expect((await createDraft()).draftUri).toBe('file:///private/staging/galleryDrafts/a.jpg');
  });

  it('resolves to the file that Photos made from the draft', async () => {
    const { draftUri, writer } = await createDraft();

    expect(await writer.publishDraft(draftUri, 'a.jpg')).toBe(`${draftUri}.published`);
  });

  it('deletes its drafts', async () => {
    const { privateFiles, writer } = await createDraft();

    await writer.deleteDrafts();

    expect(privateFiles.files.size).toBe(0);
  });
});
