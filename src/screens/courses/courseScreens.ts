import CourseScreen from './CourseScreen';
import CoursesScreen from './CoursesScreen';
import LessonScreen from './LessonScreen';
import QuizScreen from './QuizScreen';

export const courseScreens = {
  Courses: CoursesScreen,
  Course: CourseScreen,
  Lesson: LessonScreen,
  Quiz: QuizScreen,
};
