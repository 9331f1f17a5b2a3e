import { startOfHour } from 'date-fns/startOfHour';

import { HOUR_MS } from '../../src/constants/time';
import { batteryDataLoaded } from '../../src/store/battery/batterySlice';
import { logEvent } from '../../src/store/events/eventThunks';
import { scheduleRepeatingTask } from '../../src/utils/scheduleRepeatingTask';
import { simulateUsage, type UsagePhase } from '../../test/fakes/batterySignals';
import { SAMPLE_INTERVAL_MS } from '../../test/fakes/fakeBattery';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { PreviewFeature } from '../previewFeature';
import { createButton } from '../simulatorControls';

/** The drain in each hour from midnight, in %/h. The phone charges at 7 AM. */
const HOURLY_RATES = [1, 1, 1, 1, 1, 1, 1, -100, 0, 4, 3, 5, 7, 4, 6, 8, 5, 4, 6, 9, 7, 5, 3, 1];

const DEMO_HOUR_COUNT = 6 * 24;
const OVERHEAT_HOUR_INDEX = 60;
const RATED_CAPACITY_MAH = 4500;

function createDemoPhase(startMs: number, hourIndex: number, nowMs: number): UsagePhase {
  const phaseStartMs = startMs + hourIndex * HOUR_MS;
  const hourOfDay = new Date(phaseStartMs).getHours();
  const ageInHours = DEMO_HOUR_COUNT - hourIndex;
  const isScreenOn = hourOfDay >= 8 && hourOfDay < 23;
  const midnightAgeInHours = ageInHours + hourOfDay;
  const isLastNight = midnightAgeInHours >= 5 && midnightAgeInHours < 29;
  const isAbnormal = isLastNight && hourOfDay >= 2 && hourOfDay < 5;
  const usageFactor = isScreenOn ? 1 - 0.15 * (Math.floor(ageInHours / 24) % 3) : 1;
  return {
    hours: Math.min(1, (nowMs - phaseStartMs) / HOUR_MS),
    percentPerHour: isAbnormal ? 4.8 : usageFactor * (HOURLY_RATES[hourOfDay] ?? 0),
    isScreenOn,
    temperatureCelsius: hourIndex === OVERHEAT_HOUR_INDEX ? 46 : 31,
  };
}

function setTemperature({ batterySource, platform }: FakeDevice, celsius: number): void {
  batterySource.temperatureCelsius = platform === 'android' ? celsius : null;
  batterySource.fireAlarm();
}

async function simulateIdleDrain(device: FakeDevice, percentPerHour: number): Promise<void> {
  device.screenMonitor.emitEvent('screenOff');
  await device.batterySource.drainBattery(
    { hours: 4, percentPerHour },
    () => new Promise((resolve) => setTimeout(resolve)),
  );
  device.screenMonitor.emitEvent('screenOn');
}

export const batteryPreview: PreviewFeature = {
  setUpDevice: ({ batterySource, clock, platform }) => {
    if (platform === 'ios') {
      batterySource.temperatureCelsius = null;
      batterySource.capacityMah = null;
    }
    scheduleRepeatingTask(clock, SAMPLE_INTERVAL_MS, () => batterySource.fireAlarm());
  },
  addDemoData: ({ batterySource, clock, platform }, { dispatch }) => {
    const nowMs = clock.wallTimeMs;
    const startMs = startOfHour(nowMs).getTime() - DEMO_HOUR_COUNT * HOUR_MS;
    const phases = Array.from({ length: DEMO_HOUR_COUNT + 1 }, (_, hourIndex) =>
      createDemoPhase(startMs, hourIndex, nowMs),
    );
    const { history, alerts } =
      platform === 'android'
        ? simulateUsage(phases, startMs)
        : simulateUsage([{ hours: 4, percentPerHour: 5.5, isScreenOn: true }], nowMs - 4 * HOUR_MS);
    batterySource.levelPercent = history.samples.at(-1)?.levelPercent ?? 100;
    dispatch(
      batteryDataLoaded({
        history: { ...history, lastSampleTime: clock.getMonotonicTime() },
        ratedCapacityMah: RATED_CAPACITY_MAH,
      }),
    );
    for (const alert of alerts) {
      clock.wallTimeMs =
        alert.kind === 'batteryDrain' ? alert.endMs : startMs + OVERHEAT_HOUR_INDEX * HOUR_MS;
      dispatch(logEvent('battery', alert));
    }
    clock.wallTimeMs = nowMs;
  },
  getSimulatorSections: (device) => {
    const { batterySource, keyValueStorage } = device;
    return [
      {
        title: 'Battery',
        status: batterySource.usageSummaryOpenCount > 0 ? 'Opened battery use by app' : undefined,
        controls: [
          createButton('Idle 4 h at 1 %/h', () => simulateIdleDrain(device, 1)),
          createButton('Idle 4 h at 4 %/h', () => simulateIdleDrain(device, 4)),
          createButton('Charge to 100 %', () => {
            batterySource.levelPercent = 100;
            batterySource.fireAlarm();
          }),
          createButton('Erase the battery history', () =>
            keyValueStorage.entries.delete('lapwing.battery'),
          ),
          {
            type: 'checkbox',
            label: 'Battery at 47 °C',
            isChecked: batterySource.temperatureCelsius === 47,
            onChange: (isHot) => setTemperature(device, isHot ? 47 : 31),
          },
          {
            type: 'checkbox',
            label: 'Battery unreadable',
            isChecked: batterySource.shouldFailReading,
            onChange: (shouldFail) => {
              batterySource.shouldFailReading = shouldFail;
              batterySource.fireAlarm();
            },
          },
        ],
      },
    ];
  },
};
