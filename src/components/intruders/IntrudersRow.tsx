export default function IntrudersRow(): null {
  return null;
}
