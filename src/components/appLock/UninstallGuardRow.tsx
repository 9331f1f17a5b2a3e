export default function UninstallGuardRow(): null {
  return null;
}
