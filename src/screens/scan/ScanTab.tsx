export default function ScanTab(): null {
  return null;
}
