import type * as FileSystem from 'expo-file-system';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Video from 'expo-video';

import type { Thumbnailer } from '../../ports/thumbnailer';

export interface ThumbnailLibraries {
  fileSystem: Pick<typeof FileSystem, 'File'>;
  manipulator: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>;
  video: Pick<typeof Video, 'createVideoPlayer'>;
}

/** A grid tile at three pixels per dp. */
const SHORT_SIDE_PIXELS = 360;
const JPEG_QUALITY = 0.7;

export function createThumbnailer({
  fileSystem,
  manipulator,
  video,
}: ThumbnailLibraries): Thumbnailer {
  async function loadFirstFrame(uri: string): Promise<Video.VideoThumbnail> {
    const player = video.createVideoPlayer(null);
    try {
      await player.replaceAsync(uri);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) {
        throw new Error('generateThumbnailsAsync resolved to no frame');
      }
      return frame;
    } finally {
      player.release();
    }
  }

  /** The library encodes only to a file, which is deleted at once. */
  async function encodeJpeg(renderedImage: Manipulator.ImageRef): Promise<Uint8Array> {
    const format = manipulator.SaveFormat.JPEG;
    const { uri } = await renderedImage.saveAsync({ format, compress: JPEG_QUALITY });
    const file = new fileSystem.File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  }

  // expo-image could downscale while decoding, but it would keep the result in its disk cache.
  async function renderThumbnail(source: string | Video.VideoThumbnail): Promise<Uint8Array> {
    const context = manipulator.ImageManipulator.manipulate(source);
    // Garbage collection would free the full-size bitmaps too late during a long import.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      const size =
        image.width < image.height ? { width: SHORT_SIDE_PIXELS } : { height: SHORT_SIDE_PIXELS };
      const thumbnail = await context.resize(size).renderAsync();
      nativeObjects.push(thumbnail);
      return await encodeJpeg(thumbnail);
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  }

  return {
    createThumbnail: async (uri, kind) => {
      if (kind === 'photo') {
        return renderThumbnail(uri);
      }
      const frame = await loadFirstFrame(uri);
      return renderThumbnail(frame).finally(() => frame.release());
    },
  };
}
