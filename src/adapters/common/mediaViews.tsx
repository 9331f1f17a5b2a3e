import type * as ExpoImage from 'expo-image';
import type * as Video from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { AssetImageProps, MediaViewer, VideoPlayerProps } from '../../ports/mediaViewer';

export function createAssetImage({
  Image,
}: Pick<typeof ExpoImage, 'Image'>): MediaViewer['AssetImage'] {
  return function AssetImage({ assetId }: AssetImageProps): ReactElement {
    // An asset's id is its `content://` or `ph://` URI.
    return <Image source={assetId} recyclingKey={assetId} cachePolicy="none" style={styles.fill} />;
  };
}

export function createVideoPlayer({
  useVideoPlayer,
  VideoView,
}: Pick<typeof Video, 'useVideoPlayer' | 'VideoView'>): MediaViewer['VideoPlayer'] {
  return function VideoPlayer({ uri, isVisible, onError }: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());

    useEffect(() => {
      if (!isVisible) {
        player.pause();
      }
    }, [isVisible, player]);

    useEffect(() => {
      const subscription = player.addListener('statusChange', ({ status }) => {
        if (status === 'error') {
          onError();
        }
      });
      return () => subscription.remove();
    }, [onError, player]);

    return (
      <VideoView
        player={player}
        // Fullscreen and picture-in-picture are windows that the lock screen cannot cover.
        fullscreenOptions={{ enable: false }}
        allowsPictureInPicture={false}
        allowsVideoFrameAnalysis={false}
        // A SurfaceView would not follow the pager's transform.
        surfaceType="textureView"
        style={styles.fill}
      />
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
