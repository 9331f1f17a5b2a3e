export default function BatteryRow(): null {
  return null;
}
