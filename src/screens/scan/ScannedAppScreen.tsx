import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import AppFacts from '../../components/scan/AppFacts';
import AppRemovedNotice from '../../components/scan/AppRemovedNotice';
import AppResultCard from '../../components/scan/AppResultCard';
import { REASON_ICONS } from '../../components/scan/describeApp';
import IconLine from '../../components/scan/IconLine';
import SystemPageButton from '../../components/scan/SystemPageButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { selectAppResult } from '../../store/scan/scanSelectors';
import { formatDateTime } from '../../utils/formatTime';

type Props = StaticScreenProps<{ packageName: string }>;

export default function ScannedAppScreen({ route }: Props): ReactElement {
  const { packageName } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packageInventory } = usePorts();
  const result = useAppSelector((state) => selectAppResult(state, packageName));
  if (result === undefined) {
    return <AppRemovedNotice />;
  }
  const trackerNames = result.reasons.find((reason) => reason.kind === 'trackers')?.names;
  const subtitle = t('scan.detail.scannedAt', { time: formatDateTime(result.scannedAtMs) });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('scan.detail.title')}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <AppResultCard result={result} />
      {trackerNames && (
        <>
          <SectionLabel label={t('scan.detail.trackers')} />
          <Card>
            {trackerNames.map((name) => (
              <IconLine key={name} icon={REASON_ICONS.trackers} text={name} />
            ))}
            <AppText variant="caption" isMuted>
              {t('scan.detail.trackersHint')}
            </AppText>
          </Card>
        </>
      )}
      <AppFacts packageName={packageName} />
      <SystemPageButton
        variant="outline"
        icon="open-outline"
        label={t('scan.detail.openSettings')}
        openPage={() => packageInventory?.openAppSettings(packageName)}
      />
    </Screen>
  );
}
