import { createFileSharing } from '../../../src/adapters/common/fileSharing';

it('opens the share sheet with the MIME type', async () => {
  const shareAsync = jest.fn();

  await createFileSharing({ shareAsync }).shareFile('file:///photo.jpg', 'image/jpeg');

  expect(shareAsync).toHaveBeenCalledWith('file:///photo.jpg', { mimeType: 'image/jpeg' });
});
