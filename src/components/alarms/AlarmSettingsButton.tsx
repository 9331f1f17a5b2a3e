import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlarmMode } from '../../services/alarms/alarmModes';
import IconButton from '../IconButton';

type Props = { mode: AlarmMode };

export default function AlarmSettingsButton({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="plain"
      icon="options-outline"
      label={t('alarms.settings.open', { name: t(`alarms.modes.${mode}.name`) })}
      onPress={() => navigation.navigate('AlarmSettings', { mode })}
    />
  );
}
