export default function VaultBackupBanner(): null {
  return null;
}
