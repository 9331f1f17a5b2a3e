import type { ReactElement } from 'react';

import type { AssetImageProps, VideoPlayerProps } from '../src/ports/mediaViewer';
import type { FakeDevice } from '../test/fakes/fakeDevice';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

function createBlob(bytes: Uint8Array | undefined, mimeType?: string): Blob {
  return new Blob([new Uint8Array(bytes ?? [])], { type: mimeType });
}

/** Lets the browser stand in for the phone's image decoder, video player and document viewer. */
export function connectBrowserMedia({ mediaViewer, privateFiles, thumbnailer }: FakeDevice): void {
  const objectUrls = new Map<string, string>();

  function getObjectUrl(uri: string): string {
    const objectUrl =
      objectUrls.get(uri) ?? URL.createObjectURL(createBlob(privateFiles.getBytesAtUri(uri)));
    objectUrls.set(uri, objectUrl);
    return objectUrl;
  }

  mediaViewer.AssetImage = function AssetImage({ assetId }: AssetImageProps): ReactElement {
    return <img alt="" src={getObjectUrl(assetId)} style={{ ...FILL_STYLE, objectFit: 'cover' }} />;
  };
  // A demo video is one JPEG frame, which shows as the poster. A video from the file picker plays.
  mediaViewer.VideoPlayer = function VideoPlayer({ uri }: VideoPlayerProps): ReactElement {
    const objectUrl = getObjectUrl(uri);
    return <video autoPlay controls muted poster={objectUrl} src={objectUrl} style={FILL_STYLE} />;
  };
  mediaViewer.showDocument = (bytes, mimeType) => {
    window.open(URL.createObjectURL(createBlob(bytes, mimeType)), '_blank', 'noopener');
    return Promise.resolve();
  };
  thumbnailer.createThumbnail = async (uri) => {
    const blob = createBlob(privateFiles.getBytesAtUri(uri));
    // Rejects, as the phone's decoder does, when the file is not a picture.
    (await createImageBitmap(blob)).close();
    return new Uint8Array(await blob.arrayBuffer());
  };
}
