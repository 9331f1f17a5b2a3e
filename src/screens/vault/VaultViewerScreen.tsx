import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentPage from '../../components/vault/DocumentPage';
import ItemActions from '../../components/vault/ItemActions';
import TransferCard from '../../components/vault/TransferCard';
import TransferOutcome from '../../components/vault/TransferOutcome';
import { useVault } from '../../components/vault/useVault';
import VideoPage from '../../components/vault/VideoPage';
import ImageViewer from '../../components/viewer/ImageViewer';
import { useAppDispatch } from '../../hooks/useAppStore';
import { filterItems, type ItemKind, type VaultItem } from '../../services/vault/vaultItem';
import { loadPhotoUri } from '../../store/vault/viewThunks';
import { formatByteCount } from '../../utils/formatByteCount';
import { formatDate } from '../../utils/formatTime';

type Props = StaticScreenProps<{ itemId: string; kind: ItemKind | 'all'; query: string }>;

/** A photo in memory takes several times its size, so a larger one opens in another app. */
const MAX_INLINE_PHOTO_SIZE_BYTES = 40 * 1024 * 1024;

function renderCustomPage(item: VaultItem): ReactElement | null {
  if (item.kind === 'video') {
    return <VideoPage item={item} />;
  }
  const isInlinePhoto = item.kind === 'photo' && item.sizeBytes <= MAX_INLINE_PHOTO_SIZE_BYTES;
  return isInlinePhoto ? null : <DocumentPage item={item} />;
}

export default function VaultViewerScreen({ route: { params } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { index, hasOpenFailed } = useVault();
  const items = useMemo(
    () => filterItems(index?.items ?? [], params.kind, params.query),
    [index, params],
  );
  const [itemId, setItemId] = useState<string | undefined>(params.itemId);
  const itemIndex = items.findIndex(({ id }) => id === itemId);
  const item = items[itemIndex];

  // While the app is locked there is no index, and the item returns with it.
  const isItemGone = hasOpenFailed || (index !== null && !item);
  useEffect(() => {
    if (isItemGone) {
      navigation.goBack();
    }
  }, [isItemGone, navigation]);

  if (!item) {
    return null;
  }
  const details = t('vault.viewer.details', {
    size: formatByteCount(item.sizeBytes),
    date: formatDate(item.addedAtMs),
  });
  return (
    <ImageViewer
      items={items}
      index={itemIndex}
      onIndexChange={(nextIndex) => setItemId(items[nextIndex]?.id)}
      title={item.isMetadataLost ? t('vault.unnamedItem') : item.name}
      subtitle={item.isMetadataLost ? undefined : details}
      loadImageUri={(photo) => dispatch(loadPhotoUri(photo))}
      renderCustomPage={renderCustomPage}
      footer={
        <>
          <TransferCard />
          <ItemActions items={[item]} />
          <TransferOutcome />
        </>
      }
      onClose={() => navigation.goBack()}
    />
  );
}
