import GalleryPickerScreen from './GalleryPickerScreen';
import VaultBackupScreen from './VaultBackupScreen';
import VaultRestoreScreen from './VaultRestoreScreen';
import VaultScreen from './VaultScreen';
import VaultViewerScreen from './VaultViewerScreen';

export const vaultScreens = {
  Vault: VaultScreen,
  VaultViewer: VaultViewerScreen,
  VaultBackup: VaultBackupScreen,
  VaultRestore: VaultRestoreScreen,
  GalleryPicker: GalleryPickerScreen,
};
