export default function ScamCheckRow(): null {
  return null;
}
