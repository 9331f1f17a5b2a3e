import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import type { VaultItem } from '../../services/vault/vaultItem';
import { selectIsPermissionMissing } from '../../store/permissions/permissionsSlice';
import type { UnhideDestination } from '../../store/vault/itemThunks';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import PermissionNeeded from '../permissions/PermissionNeeded';

type Props = {
  items: readonly VaultItem[];
  onChoose: (destination: UnhideDestination) => void;
  onDismiss: () => void;
};

export default function UnhideSheet({ items, onChoose, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { galleryWriter } = usePorts();
  const isGalleryBlocked = useAppSelector(
    (state) => galleryWriter.needsMediaPermission && selectIsPermissionMissing(state, 'media'),
  );
  const hasMedia = items.some((item) => item.kind !== 'document');
  const hasDocuments = items.some((item) => item.kind === 'document');
  return (
    <BottomSheet
      isVisible
      title={t('vault.unhide.title', { count: items.length })}
      onDismiss={onDismiss}
    >
      <AppText variant="smallBody" isMuted>
        {t('vault.unhide.message')}
      </AppText>
      {hasMedia && isGalleryBlocked && <PermissionNeeded kinds={['media']} />}
      <ListGroup>
        {hasMedia && !isGalleryBlocked && (
          <ListRow
            icon="images-outline"
            title={t('vault.unhide.gallery')}
            subtitle={t(
              hasDocuments
                ? 'vault.unhide.galleryWithDocumentsDetail'
                : 'vault.unhide.galleryDetail',
            )}
            onPress={() => onChoose('gallery')}
          />
        )}
        <ListRow
          icon="folder-outline"
          title={t('vault.unhide.directory')}
          subtitle={t('vault.unhide.directoryDetail')}
          onPress={() => onChoose('directory')}
        />
      </ListGroup>
      <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}
