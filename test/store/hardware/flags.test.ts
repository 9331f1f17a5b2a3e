import {
  APPS,
  reopenApp,
  simulateBackgroundUses,
  simulateUses,
  startMonitoringApp,
} from './monitoringApp';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { selectFlaggedAppCount } from '../../../src/store/hardware/hardwareSelectors';
import { restartApp } from '../../support/startApp';

function getFlaggedCount(app) {
  return selectFlaggedAppCount(app.store.getState());
}

function getAlerts({ device }) {
  return device.notifier.notifications.filter(({ body }) => body.includes('Hardware Monitor'));
}

async function startAppWithFlag() {
  const app = await startMonitoringApp();
  await simulateBackgroundUses(app, 11);
  return app;
}

it.each([
  [0, 10],
  [1, 11],
])('flags %i apps after %i background uses', async (expectedCount, useCount) => {
  const app = await startMonitoringApp();

  await simulateBackgroundUses(app, useCount);

  expect(getFlaggedCount(app)).toBe(expectedCount);
});

it.each([
  ['a permission holder', APPS.chat],
  ['a calculator without the permission', APPS.calculator],
])('does not flag %s that is on screen during 11 uses', async (_name, visibleApp) => {
  const app = await startMonitoringApp();
  app.device.hardwareUseSource.runApp(visibleApp, 'onScreen');

  await simulateUses(app, 11);

  expect(getFlaggedCount(app)).toBe(0);
});

it.each([
  [1, 167],
  [0, 169],
])('flags %i apps when the 11th use comes %i hours later', async (expectedCount, hourCount) => {
  const app = await startMonitoringApp();
  await simulateBackgroundUses(app, 10);
  await app.advanceTime(hourCount * HOUR_MS);

  await simulateBackgroundUses(app, 1);

  expect(getFlaggedCount(app)).toBe(expectedCount);
});

it('logs an event for a flag', async () => {
  const app = await startAppWithFlag();

  expect(app.getEventDetails()).toEqual([{ kind: 'hardwareAppFlagged', backgroundUseCount: 11 }]);
});

it('notifies the owner without naming the app', async () => {
  const app = await startAppWithFlag();

  expect(getAlerts(app)).toMatchObject([
    {
      title: 'An app keeps using the camera or microphone',
      body: '11 likely background uses in 7 days. Review it in Hardware Monitor.',
    },
  ]);
});

it('does not notify again for further uses in a new process', async () => {
  const app = await restartApp(await startAppWithFlag());

  await simulateBackgroundUses(app, 3);

  expect(getAlerts(app)).toHaveLength(1);
});

it('notifies again for 11 uses in a later week', async () => {
  const app = await startAppWithFlag();
  await app.advanceTime(8 * DAY_MS);

  await simulateBackgroundUses(app, 11);

  expect(getAlerts(app)).toHaveLength(2);
});

it('keeps a flag in a new process', async () => {
  const app = await restartApp(await startAppWithFlag());

  expect(getFlaggedCount(app)).toBe(1);
});

it('keeps the flag of an app that cannot be read', async () => {
  const app = await startAppWithFlag();
  app.device.packageInventory.unreadablePackageNames.add(APPS.recorder.packageName);

  expect(getFlaggedCount(await restartApp(app))).toBe(1);
});

it('clears a flag after 7 days without a use', async () => {
  const app = await startAppWithFlag();

  await app.advanceTime(7 * DAY_MS + HOUR_MS);

  expect(getFlaggedCount(app)).toBe(0);
});

it.each([
  ['loses its permission', (apps) => apps.addApps([{ ...APPS.recorder, grantedPermissions: [] }])],
  ['is removed', (apps) => apps.removeApp(APPS.recorder.packageName)],
])('clears the flag of an app that %s', async (_change, applyChange) => {
  const app = await startAppWithFlag();

  applyChange(app.device.packageInventory);
  await reopenApp(app);

  expect(getFlaggedCount(app)).toBe(0);
});
