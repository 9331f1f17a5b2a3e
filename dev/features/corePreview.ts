import { HOUR_MS, SECOND_MS } from '../../src/constants/time';
import { PERMISSION_KINDS } from '../../src/ports/permissions';
import { triggerAlarm } from '../../src/store/alarms/alarmThunks';
import { armMode } from '../../src/store/alarms/armingThunks';
import { unlockWithCredential } from '../../src/store/session/credentialThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { DEMO_PIN } from '../demoPin';
import type { PreviewFeature, SimulatorSection } from '../previewFeature';
import { createButton, createCheckbox } from '../simulatorControls';

/** A system setting is changed outside the app, which notices the change on its return. */
function changeSystemSetting({ activityControl }: FakeDevice, applyChange: () => void): void {
  const wasForeground = activityControl.isForeground();
  activityControl.moveToBack();
  applyChange();
  if (wasForeground) {
    activityControl.bringToFront();
  }
}

function getSensorSection({ alarmPlayer: { output }, sensorSource }: FakeDevice): SimulatorSection {
  function setInPocket(isInPocket: boolean): void {
    sensorSource.setNear(isInPocket);
    sensorSource.queueMovement(4, 600);
  }
  return {
    title: 'Sensors',
    status: output ? `Ringing: ${output.soundId} at ${output.volumePercent}%` : 'Silent',
    controls: [
      createButton('Clap three times', () => sensorSource.queueClaps(3)),
      createButton('Move the phone', () => sensorSource.queueMovement(2, 600)),
      {
        type: 'checkbox',
        label: 'In a pocket',
        isChecked: sensorSource.isNear,
        onChange: setInPocket,
      },
      {
        type: 'checkbox',
        label: 'Plugged in',
        isChecked: sensorSource.isPlugged,
        onChange: (isPlugged) => sensorSource.setPlugged(isPlugged),
      },
      createCheckbox('Sensors deliver', sensorSource, 'isDelivering'),
    ],
  };
}

function getSystemSection(device: FakeDevice): SimulatorSection {
  const { activityControl, alarmPlayer, biometrics, clock, notifier, telephony } = device;
  async function leaveApp(): Promise<void> {
    activityControl.moveToBack();
    await clock.advanceTime(30 * SECOND_MS);
    activityControl.bringToFront();
  }
  return {
    title: 'System',
    status: notifier.notifications
      .slice(-3)
      .map(({ title, body }) => `Notification: ${title}. ${body}`)
      .join('\n'),
    controls: [
      createButton('Skip 1 s', () => clock.advanceTime(SECOND_MS)),
      createButton('Skip 10 s', () => clock.advanceTime(10 * SECOND_MS)),
      createButton('Leave the app for 30 s', leaveApp),
      {
        type: 'checkbox',
        label: 'In a call',
        isChecked: telephony.isInCall,
        onChange: (isInCall) => telephony.setInCall(isInCall),
      },
      {
        type: 'checkbox',
        label: 'Alarms muted',
        isChecked: alarmPlayer.isMuted,
        onChange: (isMuted) => changeSystemSetting(device, () => (alarmPlayer.isMuted = isMuted)),
      },
      {
        type: 'checkbox',
        label: 'Fingerprint accepted',
        isChecked: biometrics.promptOutcome === 'success',
        onChange: (isAccepted) => (biometrics.promptOutcome = isAccepted ? 'success' : 'cancelled'),
      },
    ],
  };
}

function getStorageSection({ keystore, keyValueStorage }: FakeDevice): SimulatorSection {
  return {
    title: 'Storage',
    controls: [
      createCheckbox('Storage full', keyValueStorage, 'shouldFailWrites'),
      createCheckbox('Keystore fails', keystore, 'shouldFailReads'),
      createButton('Corrupt the event log', () =>
        keyValueStorage.entries.set('lapwing.events', '{'),
      ),
      createButton('Erase the keystore', () => keystore.entries.clear()),
    ],
  };
}

function getPermissionSection(device: FakeDevice): SimulatorSection {
  const { permissions } = device;
  return {
    title: 'Permissions',
    controls: PERMISSION_KINDS.filter((kind) => kind in permissions.handlers).map((kind) => ({
      type: 'checkbox',
      label: kind,
      isChecked: permissions.isGranted(kind),
      onChange: (isGranted) =>
        changeSystemSetting(device, () =>
          permissions.setStatus(kind, isGranted ? 'granted' : 'denied'),
        ),
    })),
  };
}

export const corePreview: PreviewFeature = {
  addDemoData: async ({ clock }, { dispatch }) => {
    clock.wallTimeMs -= 26 * HOUR_MS;
    dispatch(triggerAlarm('charger'));
    clock.wallTimeMs += 6 * SECOND_MS;
    await dispatch(unlockWithCredential(DEMO_PIN));
    await dispatch(armMode('clap'));
  },
  getSimulatorSections: (device) => [
    getSensorSection(device),
    getSystemSection(device),
    getPermissionSection(device),
    getStorageSection(device),
  ],
};
