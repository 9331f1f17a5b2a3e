import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { ALARM_SOUND_IDS } from '../../ports/soundPlayer';
import type { AlarmMode } from '../../services/alarms/alarmModes';
import { MAX_SOUND_SIZE_MB, type SoundRefusal } from '../../services/alarms/customSound';
import { selectAlarmConfig } from '../../store/alarms/alarmConfigsSlice';
import { chooseBuiltInSound, pickCustomSound } from '../../store/alarms/alarmSoundThunks';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListGroup from '../ListGroup';
import OptionRow from '../OptionRow';

type Props = { mode: AlarmMode; onDismiss: () => void };

export default function SoundSheet({ mode, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { privateFiles, soundPlayer } = usePorts();
  const { soundId, customSound } = useAppSelector((state) => selectAlarmConfig(state, mode));
  const [refusal, setRefusal] = useState<SoundRefusal | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  useEffect(() => () => soundPlayer.stopSound(), [soundPlayer]);

  async function pickFile(): Promise<void> {
    soundPlayer.stopSound();
    setIsImporting(true);
    setRefusal(await dispatch(pickCustomSound(mode)));
    setIsImporting(false);
  }

  return (
    <BottomSheet isVisible title={t('alarms.settings.sound')} onDismiss={onDismiss}>
      <ListGroup role="radiogroup" aria-label={t('alarms.settings.sound')}>
        {ALARM_SOUND_IDS.map((id) => (
          <OptionRow
            key={id}
            title={t(`alarms.settings.sounds.${id}`)}
            isSelected={customSound === null && id === soundId}
            onPress={() => dispatch(chooseBuiltInSound(mode, id))}
          />
        ))}
        {customSound && (
          <OptionRow
            title={customSound.name}
            subtitle={t('alarms.settings.customSound')}
            isSelected
            onPress={() => soundPlayer.playSound({ uri: privateFiles.getUri(customSound.path) })}
          />
        )}
      </ListGroup>
      {refusal && (
        <Banner
          tone="dangerous"
          icon="alert-circle-outline"
          title={t('alarms.settings.soundRefusedTitle')}
          message={t(`alarms.settings.soundRefusals.${refusal}`, { sizeMb: MAX_SOUND_SIZE_MB })}
        />
      )}
      <Button
        variant="secondary"
        icon="folder-open-outline"
        label={t('alarms.settings.pickFile')}
        isLoading={isImporting}
        onPress={pickFile}
      />
      <Button label={t('common.done')} onPress={onDismiss} />
    </BottomSheet>
  );
}
