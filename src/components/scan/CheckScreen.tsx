import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECK_ICONS } from './describeCheck';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectCheckStatus, selectIsScanRunning } from '../../store/scan/scanSelectors';
import { startScan } from '../../store/scan/scanThunks';
import type { Tone } from '../../theme/palette';
import Button from '../Button';
import Hero from '../Hero';
import LoadingPlaceholder from '../LoadingPlaceholder';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

export type CheckOutcome = { tone: Tone; title: string; message: string };

type Props = {
  kind: 'root' | 'wifi';
  subtitle?: string;
  outcome: CheckOutcome;
  children: ReactNode;
};

/** The frame that the results of the root check and the Wi-Fi check share. */
export default function CheckScreen({ kind, subtitle, outcome, children }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isScanRunning = useAppSelector(selectIsScanRunning);
  const isChecking = useAppSelector((state) => selectCheckStatus(state, kind) === 'running');
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`scan.checks.${kind}.name`)}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          icon="refresh"
          label={t('scan.checkAgain')}
          isLoading={isScanRunning}
          onPress={() => dispatch(startScan([kind]))}
        />
      }
    >
      <Hero
        icon={CHECK_ICONS[kind]}
        {...(isChecking ? { title: t(`scan.progress.${kind}`) } : outcome)}
      />
      {isChecking ? <LoadingPlaceholder rowCount={4} /> : children}
    </Screen>
  );
}
