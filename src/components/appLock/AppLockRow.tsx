export default function AppLockRow(): null {
  return null;
}
