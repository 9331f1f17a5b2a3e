import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AlarmSettingsButton from '../../components/alarms/AlarmSettingsButton';
import ChipGroup from '../../components/ChipGroup';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import UnlockSettings from '../../components/settings/UnlockSettings';
import SwitchRow from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { LANGUAGE_NAMES, LANGUAGE_SETTINGS } from '../../i18n/languages';
import { APPEARANCES, selectSettings, settingsChanged } from '../../store/settings/settingsSlice';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { linkSource } = usePorts();
  const settings = useAppSelector(selectSettings);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <SectionLabel label={t('settings.unlocking')} />
      <UnlockSettings />
      <SectionLabel label={t('settings.alerts')} />
      <ListGroup>
        <SwitchRow
          icon="keypad-outline"
          title={t('alarms.modes.wrongAttempt.name')}
          subtitle={t('settings.wrongAttemptSummary')}
          accessory={<AlarmSettingsButton mode="wrongAttempt" />}
          value={settings.isWrongAttemptAlarmEnabled}
          onValueChange={(isWrongAttemptAlarmEnabled) =>
            dispatch(settingsChanged({ isWrongAttemptAlarmEnabled }))
          }
        />
        {linkSource && (
          <SwitchRow
            icon="volume-high-outline"
            title={t('settings.linkSound')}
            subtitle={t('settings.linkSoundSummary')}
            value={settings.isLinkSoundEnabled}
            onValueChange={(isLinkSoundEnabled) =>
              dispatch(settingsChanged({ isLinkSoundEnabled }))
            }
          />
        )}
      </ListGroup>
      <SectionLabel label={t('settings.appearance')} />
      <ChipGroup
        isStretched
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
      <SectionLabel label={t('settings.language')} />
      <ChipGroup
        isStretched
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: value === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[value],
        }))}
        value={settings.language}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
      <SectionLabel label={t('settings.data')} />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title={t('settings.export.title')}
          subtitle={t('settings.export.summary')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          subtitle={t('settings.about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
