import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootFinding } from '../../services/scan/rootCheck';
import type { WifiIssue } from '../../services/scan/wifiCheck';
import type { Tone } from '../../theme/palette';
import ListRow from '../ListRow';

type Props = {
  textKey: `scan.root.indicators.${RootFinding['indicator']}` | `scan.wifi.issues.${WifiIssue}`;
  isFound: boolean;
  /** Without it, the absence of a finding is not shown as a pass. */
  isChecked: boolean;
  foundTone?: Tone;
};

export default function FindingRow({
  textKey,
  isFound,
  isChecked,
  foundTone = 'dangerous',
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`${textKey}.name`);
  if (isFound) {
    return (
      <ListRow
        icon="warning-outline"
        tone={foundTone}
        title={title}
        subtitle={t(`${textKey}.found`)}
      />
    );
  }
  return isChecked ? (
    <ListRow icon="checkmark" tone="safe" title={title} subtitle={t(`${textKey}.clear`)} />
  ) : (
    <ListRow icon="remove" title={title} subtitle={t('scan.notChecked')} />
  );
}
