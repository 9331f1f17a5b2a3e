export default function VaultRow(): null {
  return null;
}
