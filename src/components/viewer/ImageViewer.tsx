import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ImagePage from './ImagePage';
import Pager from './Pager';
import ViewerToolbar from './ViewerToolbar';
import { INITIAL_ZOOM, MIN_SCALE, scaleAround, type Size, type Zoom } from './zoomGeometry';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveOverlay } from '../../store/overlay/overlaySelectors';
import PaletteScope from '../../theme/PaletteScope';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Screen from '../Screen';

type Props<Item> = {
  items: readonly Item[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Describes the item at `index`, as `subtitle` does. */
  title: string;
  subtitle?: string;
  /** Resolves to a URI from `MediaViewer.createDataUri`; to null when the item is damaged. */
  loadImageUri: (item: Item) => Promise<string | null>;
  /** Returns null for an image. Any other page is mounted only while its item is on screen. */
  renderCustomPage?: (item: Item) => ReactElement | null;
  /** The actions for the item at `index`. */
  footer?: ReactNode;
  onClose: () => void;
};

const VIEWPORT_CENTER = { x: 0, y: 0 };

/** A whole screen, always dark. It drops its pages, and so their plaintext, when the app locks. */
export default function ImageViewer<Item extends { id: string }>({
  items,
  index,
  onIndexChange,
  title,
  subtitle,
  loadImageUri,
  renderCustomPage = () => null,
  footer,
  onClose,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  const isCovered = useAppSelector(selectActiveOverlay) !== null;
  const currentItem = items[index];
  const [zoom, setZoom] = useState<Zoom>(INITIAL_ZOOM);
  const [zoomedItemId, setZoomedItemId] = useState(currentItem?.id);
  if (zoomedItemId !== currentItem?.id) {
    setZoomedItemId(currentItem?.id);
    setZoom(INITIAL_ZOOM);
  }

  function renderPage(item: Item, viewport: Size): ReactNode {
    const isCurrent = item === currentItem;
    const customPage = renderCustomPage(item);
    if (customPage !== null) {
      return isCurrent && customPage;
    }
    return (
      <ImagePage
        imageId={item.id}
        loadUri={() => loadImageUri(item)}
        label={title}
        viewport={viewport}
        zoom={isCurrent ? zoom : INITIAL_ZOOM}
        onZoomChange={setZoom}
      />
    );
  }

  if (isCovered || !currentItem) {
    return null;
  }
  return (
    <PaletteScope paletteName="dark">
      <StatusBar style="light" />
      <Screen
        isScrollable={false}
        header={
          <View style={styles.header}>
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onClose} />
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" isMuted>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <AppText variant="caption" isMuted aria-live="polite">
              {t('intruders.viewer.position', { itemNumber: index + 1, itemCount: items.length })}
            </AppText>
          </View>
        }
        footer={
          <>
            <ViewerToolbar
              index={index}
              itemCount={items.length}
              scale={renderCustomPage(currentItem) === null ? zoom.scale : null}
              onIndexChange={onIndexChange}
              onScaleChange={(scale) => setZoom(scaleAround(zoom, scale, VIEWPORT_CENTER))}
            />
            {footer}
          </>
        }
      >
        <View style={styles.pages}>
          <Pager
            items={items}
            index={index}
            isSwipeEnabled={zoom.scale === MIN_SCALE}
            onIndexChange={onIndexChange}
            renderPage={renderPage}
          />
        </View>
      </Screen>
    </PaletteScope>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  titles: { flex: 1 },
  // Cancels the padding of `Screen`, so that an image reaches the edges.
  pages: { flex: 1, marginHorizontal: -spacing.large },
});
