import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CredentialGate from '../../components/credential/CredentialGate';
import Hero from '../../components/Hero';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch } from '../../hooks/useAppStore';
import { exportData } from '../../store/export/exportThunks';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareExport(): Promise<void> {
    setStatus('sharing');
    setStatus((await dispatch(exportData())) ? 'idle' : 'failed');
  }

  const footer = (
    <>
      {status === 'failed' && (
        <Banner
          tone="dangerous"
          icon="alert-circle-outline"
          title={t('settings.export.failedTitle')}
          message={t('settings.export.failedMessage')}
        />
      )}
      <Button
        icon="share-outline"
        label={t('settings.export.share')}
        isLoading={status === 'sharing'}
        onPress={shareExport}
      />
    </>
  );
  return (
    <CredentialGate title={t('settings.export.title')}>
      <Screen
        header={
          <ScreenHeader title={t('settings.export.title')} onBack={() => navigation.goBack()} />
        }
        footer={footer}
      >
        <Hero
          icon="document-text-outline"
          title={t('settings.export.heading')}
          message={t('settings.export.message')}
        />
        <ListGroup>
          <ListRow
            icon="checkmark"
            tone="safe"
            title={t('settings.export.includedTitle')}
            subtitle={t('settings.export.included')}
          />
          <ListRow
            icon="close"
            title={t('settings.export.excludedTitle')}
            subtitle={t('settings.export.excluded')}
          />
        </ListGroup>
      </Screen>
    </CredentialGate>
  );
}
