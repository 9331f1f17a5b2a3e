import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { saveContact } from '../../../src/store/sms/contactThunks';
import { savePassphrase } from '../../../src/store/sms/passphraseThunks';
import { restartApp } from '../../support/startApp';
import {
  getReplies,
  receiveSms,
  receiveWrongPassphrases,
  startSmsApp,
  TRUSTED_NUMBER,
} from '../../support/startSmsApp';

async function startAppWithFailures(failureCount) {
  const app = await startSmsApp();
  await receiveWrongPassphrases(app, failureCount);
  return app;
}

async function isSenderAccepted(app, sender = TRUSTED_NUMBER) {
  await receiveSms(app, 'SEC blue42 STOP', sender);
  return getReplies(app).includes('OK STOP');
}

it.each([
  [4, true],
  [5, false],
])('after %i wrong passphrases, accepts the right one: %s', async (failureCount, expected) => {
  const app = await startAppWithFailures(failureCount);

  expect(await isSenderAccepted(app)).toBe(expected);
});

it.each([
  [HOUR_MS - 1, false],
  [HOUR_MS, true],
])('%i ms after the fifth failure, accepts the sender: %s', async (delayMs, expected) => {
  const app = await startAppWithFailures(4);
  app.device.clock.skipTime(59 * MINUTE_MS);
  await receiveWrongPassphrases(app, 1);

  app.device.clock.skipTime(delayMs);

  expect(await isSenderAccepted(app)).toBe(expected);
});

it('does not count failures that are an hour old', async () => {
  const app = await startAppWithFailures(4);
  app.device.clock.skipTime(HOUR_MS);

  await receiveWrongPassphrases(app, 4);

  expect(await isSenderAccepted(app)).toBe(true);
});

it('does not count ordinary texts', async () => {
  const app = await startAppWithFailures(4);

  await receiveSms(app, 'Give me a sec');

  expect(await isSenderAccepted(app)).toBe(true);
});

it('is not extended by texts that arrive during it', async () => {
  const app = await startAppWithFailures(5);
  app.device.clock.skipTime(30 * MINUTE_MS);

  await receiveWrongPassphrases(app, 5);
  app.device.clock.skipTime(30 * MINUTE_MS);

  expect(await isSenderAccepted(app)).toBe(true);
});

it('logs nothing after the lockout for a burst of guesses', async () => {
  const app = await startAppWithFailures(200);

  expect(app.getEventDetails().map(({ kind }) => kind)).toEqual([
    'smsSenderLockedOut',
    ...Array(5).fill('smsPassphraseRejected'),
  ]);
});

it('covers every notation of the number', async () => {
  const app = await startAppWithFailures(5);

  expect(await isSenderAccepted(app, '5550100')).toBe(false);
});

it('does not affect another contact', async () => {
  const app = await startAppWithFailures(5);

  app.store.dispatch(saveContact({ label: 'Work', phoneText: '+12025550178' }));

  expect(await isSenderAccepted(app, '+12025550178')).toBe(true);
});

it('survives a restart of the app', async () => {
  const app = await restartApp(await startAppWithFailures(5));

  expect(await isSenderAccepted(app)).toBe(false);
});

it('survives a change of the date', async () => {
  const app = await startAppWithFailures(5);

  app.device.clock.wallTimeMs += DAY_MS;

  expect(await isSenderAccepted(app)).toBe(false);
});

it.each([
  [10, false],
  [90, true],
])('after a reboot %i minutes later, accepts the sender: %s', async (minuteCount, expected) => {
  const app = await startAppWithFailures(5);
  app.device.clock.skipTime(minuteCount * MINUTE_MS);

  app.device.clock.rebootDevice();

  expect(await isSenderAccepted(await restartApp(app))).toBe(expected);
});

it('ends when the owner sets the passphrase', async () => {
  const app = await startAppWithFailures(5);

  await app.store.dispatch(savePassphrase('blue42'));

  expect(await isSenderAccepted(app)).toBe(true);
});
