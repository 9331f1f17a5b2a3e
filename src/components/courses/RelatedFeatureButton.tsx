import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '../../hooks/usePorts';
import type { LessonId } from '../../services/courses/catalog';
import { getRelatedFeature, type RelatedFeature } from '../../services/courses/relatedFeatures';
import Button from '../Button';

type Props = { lessonId: LessonId };

export default function RelatedFeatureButton({ lessonId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relatedFeature = getRelatedFeature(lessonId, usePorts());
  if (relatedFeature === null) {
    return null;
  }

  function openFeature(feature: RelatedFeature): void {
    switch (feature) {
      case 'AntiTheft':
        navigation.navigate('Tabs', { screen: 'AntiTheft' }, { pop: true });
        break;
      case 'AppScan':
      case 'Scan':
        navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
        break;
      default:
        navigation.navigate(feature);
    }
  }

  return (
    <Button
      variant="outline"
      icon="shield-checkmark-outline"
      label={t(`courses.features.${relatedFeature}`)}
      onPress={() => openFeature(relatedFeature)}
    />
  );
}
