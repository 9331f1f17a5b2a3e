import type { ExternalFiles } from './externalFiles';
import type { Gallery } from './gallery';
import type { GalleryWriter } from './galleryWriter';
import type { MediaViewer } from './mediaViewer';
import type { Thumbnailer } from './thumbnailer';

export interface VaultPorts {
  externalFiles: ExternalFiles;
  gallery: Gallery;
  galleryWriter: GalleryWriter;
  mediaViewer: MediaViewer;
  thumbnailer: Thumbnailer;
}
