export default function TrustedContactsSection(): null {
  return null;
}
