import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_ICONS } from './spamAppearance';
import type { LinkThreat } from '../../services/links/linkThreat';
import type { WarningSign } from '../../services/spam/warningSigns';
import type { Tone } from '../../theme/palette';
import { describeLinkThreat } from '../links/describeLinkThreat';
import LinkThreatCard from '../links/LinkThreatCard';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { signs: readonly WarningSign[]; linkThreats?: readonly LinkThreat[]; tone?: Tone };

export default function WarningSignList({ signs, linkThreats = [], tone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {linkThreats.map((threat) => {
          const { icon, name, reason } = describeLinkThreat(threat, t);
          return (
            <ListRow key={threat.host} icon={icon} tone={tone} title={name} subtitle={reason} />
          );
        })}
        {signs.map((sign) => (
          <ListRow
            key={sign}
            icon={SIGN_ICONS[sign]}
            tone={tone}
            title={t(`spam.signs.${sign}.title`)}
            subtitle={t(`spam.signs.${sign}.detail`)}
          />
        ))}
      </ListGroup>
      {linkThreats.map((threat) => (
        <LinkThreatCard key={threat.host} threat={threat} label={t('spam.check.linkLabel')} />
      ))}
    </>
  );
}
