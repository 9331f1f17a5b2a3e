import { createAndroidThumbnailer } from '../../../src/adapters/android/thumbnailer';

describe('createAndroidThumbnailer', () => {
  it.each([
    ['video', 'file:///WhatsApp%20Video/Caf%C3%A9.mp4', 'file:///WhatsApp Video/Café.mp4'],
    ['video', 'content://documents/video%3A7', 'content://documents/video%3A7'],
    ['photo', 'file:///WhatsApp%20Images/a.jpg', 'file:///WhatsApp%20Images/a.jpg'],
  ])('loads the %s %s as %s', async (kind, uri, expectedUri) => {
    const createThumbnail = jest.fn();

    await createAndroidThumbnailer({ createThumbnail }).createThumbnail(uri, kind);

    expect(createThumbnail).toHaveBeenCalledWith(expectedUri, kind);
  });
});
