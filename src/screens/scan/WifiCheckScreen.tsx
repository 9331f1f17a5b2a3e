import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import CheckScreen from '../../components/scan/CheckScreen';
import { describeNetwork, WIFI_ISSUE_TONES } from '../../components/scan/describeCheck';
import FindingRow from '../../components/scan/FindingRow';
import LocationNotice from '../../components/scan/LocationNotice';
import SystemPageButton from '../../components/scan/SystemPageButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { WIFI_ISSUES, type WifiResult } from '../../services/scan/wifiCheck';
import { selectCheckStatus } from '../../store/scan/scanSelectors';
import { selectScanRecord } from '../../store/scan/scanSlice';

const OUTCOME_TONES = {
  ...WIFI_ISSUE_TONES,
  encrypted: 'safe',
  notConnected: 'neutral',
  notChecked: 'neutral',
} as const;

function getOutcomeKey(wifi: WifiResult | null, isChecked: boolean): keyof typeof OUTCOME_TONES {
  if (!isChecked) {
    return 'notChecked';
  }
  return wifi === null ? 'notConnected' : (wifi.issues[0] ?? 'encrypted');
}

export default function WifiCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { wifiInspector } = usePorts();
  const { wifi } = useAppSelector(selectScanRecord);
  const isChecked = useAppSelector((state) => selectCheckStatus(state, 'wifi') === 'complete');
  const outcomeKey = getOutcomeKey(wifi, isChecked);
  return (
    <CheckScreen
      kind="wifi"
      subtitle={wifi ? describeNetwork(wifi, t) : t('scan.checks.wifi.purpose')}
      outcome={{
        tone: OUTCOME_TONES[outcomeKey],
        title: t(`scan.wifi.outcomes.${outcomeKey}.title`),
        message: t(`scan.wifi.outcomes.${outcomeKey}.advice`),
      }}
    >
      <LocationNotice />
      {wifiInspector.openWifiSettings && outcomeKey !== 'encrypted' && (
        <SystemPageButton
          variant="outline"
          icon="open-outline"
          label={t('scan.wifi.openSettings')}
          openPage={() => wifiInspector.openWifiSettings?.()}
        />
      )}
      {wifi && (
        <ListGroup>
          {WIFI_ISSUES.map((issue) => (
            <FindingRow
              key={issue}
              textKey={`scan.wifi.issues.${issue}`}
              isFound={wifi.issues.includes(issue)}
              isChecked={isChecked && !wifi.uncheckedIssues.includes(issue)}
              foundTone={WIFI_ISSUE_TONES[issue]}
            />
          ))}
        </ListGroup>
      )}
      <AppText variant="caption" isMuted isCentered>
        {t('scan.wifi.sniffingNote')}
      </AppText>
    </CheckScreen>
  );
}
