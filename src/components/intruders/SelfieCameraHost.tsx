export default function SelfieCameraHost(): null {
  return null;
}
