import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COURSE_ICONS } from './courseIcons';
import CourseProgress from './CourseProgress';
import { usePalette } from '../../hooks/usePalette';
import type { CourseId } from '../../services/courses/catalog';
import { radius, ROW_PADDING, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

type Props = { courseId: CourseId };

export default function CourseCard({ courseId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Course', { courseId })} style={styles.content}>
        <View style={styles.header}>
          <IconTile icon={COURSE_ICONS[courseId]} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{t(`courses.catalog.${courseId}.title`)}</AppText>
            <AppText variant="caption" isMuted>
              {t(`courses.catalog.${courseId}.summary`)}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={palette.mutedText} />
        </View>
        <CourseProgress courseId={courseId} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: ROW_PADDING, gap: spacing.medium, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
