export default function CoursesRow(): null {
  return null;
}
