import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import WarningSignList from './WarningSignList';
import type { Assessment } from '../../services/spam/scamAssessment';
import { getScamOutcome, type ScamOutcome } from '../../services/spam/scamOutcome';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import AppText from '../AppText';
import Card from '../Card';
import Hero from '../Hero';
import IconTile from '../IconTile';
import { describeLinkThreat } from '../links/describeLinkThreat';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

type Props = { text: string; assessment: Assessment };

/** No outcome is green, because the check cannot show that a message is safe. */
const OUTCOME_APPEARANCES: Record<ScamOutcome, { icon: IconName; tone: Tone }> = {
  scam: { icon: 'warning-outline', tone: 'dangerous' },
  unspecified: { icon: 'warning-outline', tone: 'dangerous' },
  promotion: { icon: 'megaphone-outline', tone: 'unknown' },
  suspicious: { icon: 'alert-circle-outline', tone: 'unknown' },
  ham: { icon: 'search-outline', tone: 'information' },
};

export default function ScamCheckResult({ text, assessment }: Props): ReactElement {
  const { t } = useTranslation();
  const { reasons, linkThreats } = assessment;
  const outcome = getScamOutcome(assessment);
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];

  function getAdvice(): string {
    if (reasons[0]) {
      return t(`spam.signs.${reasons[0]}.advice`);
    }
    return linkThreats[0]
      ? describeLinkThreat(linkThreats[0], t).advice
      : t('spam.check.steps.doubt');
  }

  return (
    <>
      <View role="alert" aria-live="polite">
        <Hero
          illustration={<IconTile icon={icon} tone={tone} size={72} />}
          title={t(`spam.check.outcomes.${outcome}.title`)}
          message={t(`spam.check.outcomes.${outcome}.message`)}
        />
      </View>
      {outcome !== 'ham' && (
        <>
          <SectionLabel label={t('spam.check.reasons')} />
          <WarningSignList signs={reasons} linkThreats={linkThreats} tone={tone} />
        </>
      )}
      <SectionLabel label={t('spam.check.nextStep')} />
      <ListGroup>
        <ListRow
          icon="arrow-forward-outline"
          title={t('spam.check.steps.next')}
          subtitle={getAdvice()}
        />
        {outcome !== 'ham' && (
          <ListRow
            icon="call-outline"
            title={t('spam.check.steps.recoverTitle')}
            subtitle={t('spam.check.steps.recover')}
          />
        )}
      </ListGroup>
      <SectionLabel label={t('spam.check.checkedText')} />
      <Card>
        <AppText variant="smallBody" numberOfLines={8}>
          {text.trim()}
        </AppText>
      </Card>
    </>
  );
}
