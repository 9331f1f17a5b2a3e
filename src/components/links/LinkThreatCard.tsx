import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MarkedHost from './MarkedHost';
import type { LinkThreat } from '../../services/links/linkThreat';
import AppText from '../AppText';
import Card from '../Card';

type Props = {
  threat: LinkThreat;
  /** Says where the link is from. */
  label: string;
};

/** The host of a threat above the site that it imitates. */
export default function LinkThreatCard({ threat, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { host, displayHost, imitatedDomain } = threat;
  return (
    <Card>
      <View>
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
        <MarkedHost threat={threat} />
      </View>
      {(imitatedDomain !== null || host !== displayHost) && (
        <View>
          <AppText variant="caption" isMuted>
            {t(imitatedDomain === null ? 'links.warning.realSpelling' : 'links.warning.imitates')}
          </AppText>
          <AppText variant="heading">{imitatedDomain ?? host}</AppText>
        </View>
      )}
    </Card>
  );
}
