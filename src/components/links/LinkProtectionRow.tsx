export default function LinkProtectionRow(): null {
  return null;
}
