export default function LockOverlayScreen(): null {
  return null;
}
