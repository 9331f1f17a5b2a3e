export default function HardwareMonitorRow(): null {
  return null;
}
