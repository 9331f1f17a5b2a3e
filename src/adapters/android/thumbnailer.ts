import type { Thumbnailer } from '../../ports/thumbnailer';

/** On Android, expo-video reads a frame from a file URI's path without percent-decoding it. */
export function createAndroidThumbnailer(thumbnailer: Thumbnailer): Thumbnailer {
  return {
    createThumbnail: async (uri, kind) => {
      const isVideoFile = kind === 'video' && uri.startsWith('file:');
      return thumbnailer.createThumbnail(isVideoFile ? decodeURIComponent(uri) : uri, kind);
    },
  };
}
