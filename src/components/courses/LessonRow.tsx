import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useLessons } from '../../hooks/useLessons';
import type { LessonId } from '../../services/courses/catalog';
import { isLessonComplete } from '../../services/courses/progress';
import { selectCourseProgress } from '../../store/courses/coursesSlice';
import ListRow from '../ListRow';

type Props = { lessonId: LessonId };

export default function LessonRow({ lessonId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = useLessons()[lessonId];
  const progress = useAppSelector(selectCourseProgress);
  const percent = progress[lessonId]?.bestScorePercent;
  const isComplete = isLessonComplete(progress, lessonId);
  const scoreKey = isComplete ? 'completedWithScore' : 'attemptedWithScore';
  return (
    <ListRow
      icon={isComplete ? 'checkmark' : 'book-outline'}
      tone={isComplete ? 'safe' : 'neutral'}
      title={title}
      subtitle={
        percent === undefined
          ? t('courses.lesson.duration')
          : t(`courses.lesson.${scoreKey}`, { percent })
      }
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}
