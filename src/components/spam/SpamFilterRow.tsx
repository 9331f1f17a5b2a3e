export default function SpamFilterRow(): null {
  return null;
}
