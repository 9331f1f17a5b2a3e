import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import AdviceCard from '../../components/scan/AdviceCard';
import AppRemovedNotice from '../../components/scan/AppRemovedNotice';
import RemoveAppButton from '../../components/scan/RemoveAppButton';
import SaveEvidenceButton from '../../components/scan/SaveEvidenceButton';
import SystemPageButton from '../../components/scan/SystemPageButton';
import { useInstalledApp } from '../../components/scan/useInstalledApp';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { selectAppResult } from '../../store/scan/scanSelectors';

type Props = StaticScreenProps<{ packageName: string }>;

export default function SafeRemovalScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packageInventory } = usePorts();
  const result = useAppSelector((state) => selectAppResult(state, route.params.packageName));
  const { app } = useInstalledApp(route.params.packageName);
  if (result === undefined) {
    return (
      <AppRemovedNotice>
        <AdviceCard
          icon="key-outline"
          title={t('scan.removed.passwordsTitle')}
          message={t('scan.removed.passwordsMessage')}
        />
      </AppRemovedNotice>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('scan.removal.title')}
          subtitle={result.label}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('scan.removal.notNow')}
            onPress={() => navigation.goBack()}
          />
          <RemoveAppButton result={result} isOwnerWarned />
        </ButtonRow>
      }
    >
      <AdviceCard
        icon="warning-outline"
        tone="dangerous"
        title={t('scan.removal.warningTitle')}
        message={t('scan.removal.warningMessage')}
      />
      <AdviceCard
        icon="call-outline"
        title={t('scan.removal.helpTitle')}
        message={t('scan.removal.helpMessage')}
      />
      <AdviceCard
        icon="document-text-outline"
        title={t('scan.removal.evidenceTitle')}
        message={t('scan.removal.evidenceMessage')}
      >
        <SaveEvidenceButton result={result} />
      </AdviceCard>
      {typeof app === 'object' && app.isDeviceAdmin && (
        <AdviceCard
          icon="lock-open-outline"
          title={t('scan.removal.adminTitle')}
          message={t('scan.removal.adminMessage', { label: result.label })}
        >
          <SystemPageButton
            variant="secondary"
            isCompact
            label={t('scan.removal.openAdminSettings')}
            openPage={() => packageInventory?.openDeviceAdminSettings()}
          />
        </AdviceCard>
      )}
    </Screen>
  );
}
