import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CommandGuide from './CommandGuide';
import PassphraseBanner from './PassphraseBanner';
import PassphraseSheet from './PassphraseSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadPassphrase, shareInstructions } from '../../store/sms/passphraseThunks';
import { selectPassphraseStatus } from '../../store/sms/smsSelectors';
import Button from '../Button';
import Hero, { SMALL_RESERVED_HEIGHT } from '../Hero';
import LoadingPlaceholder from '../LoadingPlaceholder';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import Toast from '../Toast';

/** Shows the passphrase, so it belongs behind a `CredentialGate`. */
export default function SmsCommandDetails(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPassphraseStatus);
  const [passphrase, setPassphrase] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const needsPassphrase = status !== 'present' && status !== 'loading';

  useEffect(() => {
    if (!isEditing) {
      void dispatch(loadPassphrase()).then(setPassphrase);
    }
  }, [dispatch, isEditing, status]);

  function openShareSheet(sharedPassphrase: string): void {
    dispatch(shareInstructions(sharedPassphrase)).catch(() =>
      setToastMessage(t('sms.commands.shareFailed')),
    );
  }

  const footer = (
    <>
      {passphrase !== null && (
        <Button
          icon="share-outline"
          label={t('sms.commands.share')}
          onPress={() => openShareSheet(passphrase)}
        />
      )}
      <Button
        variant={needsPassphrase ? 'primary' : 'text'}
        label={t(needsPassphrase ? 'sms.passphrase.set' : 'sms.passphrase.change')}
        onPress={() => setIsEditing(true)}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('sms.commands.title')}
          subtitle={t('sms.commands.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      {status !== 'absent' && <PassphraseBanner />}
      {needsPassphrase && (
        <Hero
          icon="key-outline"
          title={t('sms.passphrase.introTitle')}
          message={t('sms.passphrase.introMessage')}
          reservedHeight={SMALL_RESERVED_HEIGHT}
        />
      )}
      {!needsPassphrase && passphrase === null && <LoadingPlaceholder rowCount={3} />}
      {!needsPassphrase && passphrase !== null && <CommandGuide passphrase={passphrase} />}
      {isEditing && (
        <PassphraseSheet
          purpose={passphrase === null ? 'set' : 'change'}
          onClose={() => setIsEditing(false)}
        />
      )}
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </Screen>
  );
}
