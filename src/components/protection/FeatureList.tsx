import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FEATURE_ICONS, STATE_APPEARANCES } from './featureAppearance';
import { useOpenFeature } from './useOpenFeature';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectFeatureStatuses } from '../../store/protection/protectionSelectors';
import AppText from '../AppText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

export default function FeatureList(): ReactElement {
  const { t } = useTranslation();
  const openFeature = useOpenFeature();
  const statuses = useAppSelector(selectFeatureStatuses);
  return (
    <>
      {statuses.length > 0 && <SectionLabel label={t('protection.turnedOn')} />}
      <ListGroup>
        {statuses.map(({ featureId, state }) => (
          <ListRow
            key={featureId}
            icon={FEATURE_ICONS[featureId]}
            tone={STATE_APPEARANCES[state].tone}
            title={t(`protection.features.${featureId}`)}
            subtitle={
              <AppText variant="caption" isBold tone={STATE_APPEARANCES[state].tone}>
                {t(`protection.states.${state}`)}
              </AppText>
            }
            onPress={() => openFeature(featureId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
