import type { ItemKind, VaultItem } from '../../services/vault/vaultItem';
import type { IconName } from '../../theme/icons';

const KIND_ICONS: Record<ItemKind, IconName> = {
  photo: 'image-outline',
  video: 'videocam-outline',
  document: 'document-text-outline',
};

export function getItemIcon(item: VaultItem): IconName {
  return item.isMetadataLost ? 'alert-circle-outline' : KIND_ICONS[item.kind];
}
