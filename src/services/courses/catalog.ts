/** Each lesson id names one markdown file in every language directory of assets/courses. */
const LESSON_IDS_BY_COURSE = {
  scams: ['scam-texts', 'reading-links', 'after-a-scam'],
  passwords: ['strong-passwords', 'two-step-sign-in', 'account-recovery'],
  theft: ['before-theft', 'theft-in-public', 'after-theft'],
  stalkerware: ['stalkerware-safety', 'finding-stalkerware', 'removing-stalkerware'],
  permissions: ['everyday-permissions', 'special-access', 'choosing-apps'],
  wifi: ['public-wifi', 'fake-hotspots', 'safer-connections'],
} as const;

export type CourseId = keyof typeof LESSON_IDS_BY_COURSE;
export type LessonId = (typeof LESSON_IDS_BY_COURSE)[CourseId][number];

export const COURSE_IDS = Object.keys(LESSON_IDS_BY_COURSE) as CourseId[];
export const LESSON_IDS = COURSE_IDS.flatMap(getLessonIds);

export function getLessonIds(courseId: CourseId): readonly LessonId[] {
  return LESSON_IDS_BY_COURSE[courseId];
}

export function getCourseId(lessonId: LessonId): CourseId {
  const courseId = COURSE_IDS.find((id) => getLessonIds(id).includes(lessonId));
  if (courseId === undefined) {
    throw new RangeError(`lessonId "${lessonId}" is not in LESSON_IDS_BY_COURSE`);
  }
  return courseId;
}
