import type { CoreFakes } from './coreFakes';
import { FakeExternalFiles } from './fakeExternalFiles';
import { FakeGallery } from './fakeGallery';
import { FakeMediaViewer } from './fakeMediaViewer';
import type { Thumbnailer } from '../../src/ports/thumbnailer';
import type { VaultPorts } from '../../src/ports/vaultPorts';

export const VAULT_PORTS_ABSENT_ON_IOS = {} satisfies Partial<VaultPorts>;

const THUMBNAIL_SIZE_BYTES = 64;

export function createVaultFakes({ privateFiles }: CoreFakes) {
  const gallery = new FakeGallery(privateFiles);
  // A thumbnail is the start of its file, so that a leak of either shows the same marker.
  const thumbnailer: Thumbnailer = {
    createThumbnail: async (uri) => gallery.getBytes(uri).slice(0, THUMBNAIL_SIZE_BYTES),
  };
  return {
    externalFiles: new FakeExternalFiles(privateFiles),
    gallery,
    galleryWriter: gallery,
    mediaViewer: new FakeMediaViewer(privateFiles),
    thumbnailer,
  } satisfies VaultPorts;
}
