import { alarmConfigChanged, selectAlarmConfig } from './alarmConfigsSlice';
import type { AlarmSoundId } from '../../ports/soundPlayer';
import type { AlarmConfig } from '../../services/alarms/alarmConfig';
import type { AlarmMode } from '../../services/alarms/alarmModes';
import { importCustomSound, type SoundRefusal } from '../../services/alarms/customSound';
import { logError } from '../../utils/logError';
import { waitUntilUnlocked } from '../session/sessionThunks';
import type { AppThunk } from '../types';

function changeSound(mode: AlarmMode, changes: Partial<AlarmConfig>): AppThunk {
  return (dispatch, getState, { ports }) => {
    const previousSound = selectAlarmConfig(getState(), mode).customSound;
    dispatch(alarmConfigChanged({ mode, changes }));
    if (previousSound !== null) {
      ports.privateFiles.deletePath(previousSound.path).catch(logError);
    }
  };
}

/** Selects a built-in sound and previews it. */
export function chooseBuiltInSound(mode: AlarmMode, soundId: AlarmSoundId): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(changeSound(mode, { soundId, customSound: null }));
    ports.soundPlayer.playSound({ soundId });
  };
}

/** Lets the owner pick a sound file, and previews it. Resolves to the reason when it is refused. */
export function pickCustomSound(mode: AlarmMode): AppThunk<Promise<SoundRefusal | null>> {
  return async (dispatch, _getState, { ports }) => {
    const documents = await ports.documentPicker
      .pickDocuments({ mimeType: 'audio/*', allowsMultiple: false })
      .catch(() => null);
    if (documents === null) {
      return 'copyFailed';
    }
    const [document] = documents;
    if (document === undefined) {
      return null;
    }
    await dispatch(waitUntilUnlocked());
    const result = await importCustomSound(ports, document);
    if (result.status === 'refused') {
      return result.reason;
    }
    dispatch(changeSound(mode, { customSound: result.sound }));
    ports.soundPlayer.playSound({ uri: ports.privateFiles.getUri(result.sound.path) });
    return null;
  };
}
