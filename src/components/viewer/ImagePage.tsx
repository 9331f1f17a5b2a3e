import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import PageNotice from './PageNotice';
import { useImageUri } from './useImageUri';
import ZoomableImage from './ZoomableImage';
import { usePalette } from '../../hooks/usePalette';

type Props = Omit<ComponentProps<typeof ZoomableImage>, 'uri' | 'onError'> & {
  imageId: string;
  loadUri: () => Promise<string | null>;
};

export default function ImagePage({ imageId, loadUri, ...imageProps }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const image = useImageUri(imageId, loadUri);
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);

  if (image.status === 'loading') {
    return (
      <View style={styles.spinner}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={palette.text} />
      </View>
    );
  }
  if (image.status === 'damaged' || hasDecodingFailed) {
    return (
      <PageNotice
        icon="alert-circle-outline"
        title={t('intruders.viewer.damagedTitle')}
        message={t('intruders.viewer.damagedMessage')}
      />
    );
  }
  return (
    <ZoomableImage {...imageProps} uri={image.uri} onError={() => setHasDecodingFailed(true)} />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1, justifyContent: 'center' },
});
