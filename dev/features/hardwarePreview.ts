import { HOUR_MS } from '../../src/constants/time';
import type { HardwareSensor } from '../../src/ports/hardwareUseSource';
import type { InstalledApp } from '../../src/ports/packageInventory';
import { BACKGROUND_USE_THRESHOLD } from '../../src/services/hardware/sensorHistory';
import { MERGE_GAP_MS } from '../../src/services/hardware/sensorUseDetector';
import { monitorToggled, windowAdvanced } from '../../src/store/hardware/hardwareSlice';
import { recordSensorUse } from '../../src/store/hardware/sensorUseThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { PREVIEW_APPS } from '../previewApps';
import type { PreviewFeature, SimulatorControl } from '../previewFeature';
import { createButton, createCheckbox } from '../simulatorControls';

interface Scenario {
  app: InstalledApp;
  appState: 'onScreen' | 'background';
  sensor: HardwareSensor;
}

const SCENARIOS = {
  photo: { app: PREVIEW_APPS.camera, appState: 'onScreen', sensor: 'camera' },
  voiceMessage: { app: PREVIEW_APPS.chat, appState: 'onScreen', sensor: 'microphone' },
  meeting: { app: PREVIEW_APPS.videoCalls, appState: 'onScreen', sensor: 'camera' },
  recording: { app: PREVIEW_APPS.voiceRecorder, appState: 'background', sensor: 'microphone' },
  hiddenPhoto: { app: PREVIEW_APPS.flashlight, appState: 'background', sensor: 'camera' },
  unknown: { app: PREVIEW_APPS.calculator, appState: 'onScreen', sensor: 'microphone' },
} satisfies Record<string, Scenario>;

const DEMO_MONITORED_HOURS = 108;

const DEMO_USES = [
  {
    scenario: SCENARIOS.photo,
    agesInHours: [2.4, 26.1, 47.3, 48.2, 70.5, 72.4, 73.9, 96.6, 104.2],
  },
  { scenario: SCENARIOS.voiceMessage, agesInHours: [0.7, 22.8, 49.5, 71.2, 74.6, 95.1, 98.3] },
  { scenario: SCENARIOS.meeting, agesInHours: [24.9, 72.8, 97.4] },
  { scenario: SCENARIOS.recording, agesInHours: [69.7, 93.2] },
  {
    scenario: SCENARIOS.hiddenPhoto,
    agesInHours: [1.6, 4.3, 7.1, 9.8, 12.2, 15.4, 18.9, 21.3, 25.6, 28.2, 31.7, 34.5],
  },
  { scenario: SCENARIOS.unknown, agesInHours: [3.2, 50.4, 75.3, 99.8] },
];

async function simulateUses(
  { clock, hardwareUseSource }: FakeDevice,
  { app, appState, sensor }: Scenario,
  useCount: number,
): Promise<void> {
  const stopApp = hardwareUseSource.runApp(app, appState);
  for (let index = 0; index < useCount; index += 1) {
    const closeSensor = hardwareUseSource.openSensor(sensor);
    closeSensor();
    await clock.advanceTime(MERGE_GAP_MS);
  }
  stopApp();
}

function createUseButton(
  device: FakeDevice,
  label: string,
  scenario: Scenario,
  useCount = 1,
): SimulatorControl {
  return createButton(label, () => simulateUses(device, scenario, useCount));
}

export const hardwarePreview: PreviewFeature = {
  isAndroidOnly: true,
  addDemoData: async ({ clock, hardwareUseSource, packageInventory }, { dispatch }) => {
    // The simulated delay of each package read would slow the preview's start.
    const { waitBeforeRead } = packageInventory;
    packageInventory.waitBeforeRead = () => Promise.resolve();
    const nowMs = clock.wallTimeMs;
    const demoUses = DEMO_USES.flatMap(({ scenario, agesInHours }) =>
      agesInHours.map((age) => ({ ...scenario, occurredAtMs: Math.round(nowMs - age * HOUR_MS) })),
    ).sort((left, right) => left.occurredAtMs - right.occurredAtMs);

    clock.wallTimeMs = nowMs - DEMO_MONITORED_HOURS * HOUR_MS;
    dispatch(monitorToggled(true));
    for (const { app, appState, sensor, occurredAtMs } of demoUses) {
      clock.wallTimeMs = occurredAtMs;
      const stopApp = hardwareUseSource.runApp(app, appState);
      await dispatch(
        recordSensorUse({ sensor, occurredAtMs, isDuringCall: false, wasInProgress: false }),
      );
      stopApp();
    }
    clock.wallTimeMs = nowMs;
    dispatch(windowAdvanced(nowMs));
    packageInventory.waitBeforeRead = waitBeforeRead;
  },
  getSimulatorSections: (device) => {
    const { guardService, keyValueStorage, packageInventory } = device;
    const openedPackageName = packageInventory.openedSettingsPackageNames.at(-1);
    const flagUseCount = BACKGROUND_USE_THRESHOLD + 1;
    return [
      {
        title: 'Camera and microphone',
        status: openedPackageName && `Opened the settings of ${openedPackageName}`,
        controls: [
          createUseButton(device, 'Camera app takes a photo', SCENARIOS.photo),
          createUseButton(device, 'Record in the background', SCENARIOS.recording),
          createUseButton(
            device,
            `Record ${flagUseCount} times`,
            SCENARIOS.recording,
            flagUseCount,
          ),
          createUseButton(device, 'Unknown app records', SCENARIOS.unknown),
          createButton('System stops monitoring', () => guardService.stopService()),
          createButton('Erase the sensor history', () =>
            keyValueStorage.entries.delete('lapwing.hardware'),
          ),
          createCheckbox('Permission holders unreadable', packageInventory, 'shouldFailListing'),
        ],
      },
    ];
  },
};
