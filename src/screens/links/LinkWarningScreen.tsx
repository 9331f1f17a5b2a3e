export default function LinkWarningScreen(): null {
  return null;
}
