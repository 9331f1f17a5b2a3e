import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import GridPlaceholder from '../../components/vault/GridPlaceholder';
import MediaGrid from '../../components/vault/MediaGrid';
import MediaTile from '../../components/vault/MediaTile';
import { toggleId } from '../../components/vault/toggleId';
import { useGalleryAssets } from '../../components/vault/useGalleryAssets';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePorts } from '../../hooks/usePorts';
import { selectIsPermissionGranted } from '../../store/permissions/permissionsSlice';
import type { AppThunk } from '../../store/types';
import { addFromPhotoPicker, addGalleryAssets } from '../../store/vault/importThunks';
import { logError } from '../../utils/logError';

export default function GalleryPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { gallery, mediaViewer } = usePorts();
  const hasAccess = useAppSelector((state) => selectIsPermissionGranted(state, 'media'));
  const isVisible = useIsScreenVisible();
  const { assets, hasFailed, isAccessLimited, loadMore, reloadAssets } = useGalleryAssets(
    hasAccess && isVisible,
  );
  const sections = useMemo(() => [{ items: assets ?? [] }], [assets]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  // Oldest first, so that the vault lists them in the gallery's order.
  const selectedAssets = (assets ?? []).filter((asset) => selectedIds.has(asset.id)).reverse();

  function startImport(importing: AppThunk<Promise<void>>): void {
    navigation.goBack();
    void dispatch(importing);
  }

  const header = (
    <ScreenHeader
      title={t('vault.picker.title')}
      subtitle={t('vault.picker.subtitle')}
      onBack={() => navigation.goBack()}
    />
  );
  const systemPickerOffer = (
    <EmptyState
      icon="images-outline"
      title={t(hasAccess ? 'vault.picker.emptyTitle' : 'vault.picker.deniedTitle')}
      message={t(hasAccess ? 'vault.picker.emptyMessage' : 'vault.picker.deniedMessage')}
      actionLabel={t('vault.picker.useSystemPicker')}
      onAction={() => startImport(addFromPhotoPicker())}
    />
  );
  if (!hasAccess) {
    return (
      <Screen header={header}>
        <PermissionNeeded kinds={['media']} />
        {systemPickerOffer}
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('vault.picker.failedTitle')}
          actionLabel={t('common.tryAgain')}
          onAction={reloadAssets}
        />
      </Screen>
    );
  }
  const footer = selectedAssets.length > 0 && (
    <Button
      icon="lock-closed-outline"
      label={t('vault.picker.add', { count: selectedAssets.length })}
      onPress={() => startImport(addGalleryAssets(selectedAssets))}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {isAccessLimited && (
        <Banner
          tone="information"
          icon="images-outline"
          title={t('vault.picker.limitedTitle')}
          message={t('vault.picker.limitedMessage')}
          actionLabel={t('vault.picker.limitedAction')}
          onAction={() => gallery.extendAccess().then(reloadAssets, logError)}
        />
      )}
      {assets === null ? (
        <GridPlaceholder />
      ) : (
        <MediaGrid
          sections={sections}
          emptyState={systemPickerOffer}
          onEndReached={loadMore}
          renderTile={(asset) => (
            <MediaTile
              media={asset}
              isSelected={selectedIds.has(asset.id)}
              onPress={() => setSelectedIds((ids) => toggleId(ids, asset.id))}
            >
              <mediaViewer.AssetImage assetId={asset.id} />
            </MediaTile>
          )}
        />
      )}
    </Screen>
  );
}
