import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useImageUri } from './useImageUri';
import ZoomableImage from './ZoomableImage';
import { usePalette } from '../../hooks/usePalette';
import { spacing } from '../../theme/spacing';
import EmptyState from '../EmptyState';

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
      <View style={styles.notice}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={palette.text} />
      </View>
    );
  }
  if (image.status === 'damaged' || hasDecodingFailed) {
    return (
      <View style={styles.notice}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('intruders.viewer.damagedTitle')}
          message={t('intruders.viewer.damagedMessage')}
        />
      </View>
    );
  }
  return (
    <ZoomableImage {...imageProps} uri={image.uri} onError={() => setHasDecodingFailed(true)} />
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.large },
});
