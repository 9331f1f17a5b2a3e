import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { heartbeatRecorded } from '../../src/store/protection/protectionSlice';
import { logInterruption } from '../../src/store/protection/protectionThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { PreviewFeature, SimulatorSection } from '../previewFeature';
import { createButton, createCheckbox } from '../simulatorControls';

const DEMO_INTERRUPTION_AGE_MS = 50 * HOUR_MS;

function getProtectionSection(device: FakeDevice): SimulatorSection {
  const { backgroundPolicy, guardService } = device;
  const { openedPage } = backgroundPolicy;
  return {
    title: 'Protection status',
    status: openedPage === null ? undefined : `Opened the ${openedPage} settings`,
    controls: [
      createButton('Kill the guard service', () => guardService.stopService()),
      createCheckbox('Battery use restricted', backgroundPolicy, 'isRestricted'),
      {
        type: 'checkbox',
        label: 'Made by Xiaomi',
        isChecked: backgroundPolicy.manufacturer === 'Xiaomi',
        onChange: (isXiaomi) => (backgroundPolicy.manufacturer = isXiaomi ? 'Xiaomi' : 'Google'),
      },
    ],
  };
}

export const protectionPreview: PreviewFeature = {
  addDemoData: ({ clock }, { dispatch }) => {
    clock.wallTimeMs -= DEMO_INTERRUPTION_AGE_MS;
    dispatch(
      logInterruption({
        cause: 'deviceRestarted',
        featureIds: ['clap'],
        startMs: clock.wallTimeMs - 12 * MINUTE_MS,
        endMs: clock.wallTimeMs,
        isStartEstimated: true,
      }),
    );
    clock.wallTimeMs += DEMO_INTERRUPTION_AGE_MS;
    // Otherwise the end of this run would be logged as an interruption.
    dispatch(heartbeatRecorded(null));
  },
  getSimulatorSections: (device) =>
    device.platform === 'ios' ? [] : [getProtectionSection(device)],
};
