import { PROMOTION, SCAM } from './spamApp';
import { getScamOutcome } from '../../../src/services/spam/scamOutcome';
import { assessText } from '../../../src/store/spam/assessmentThunks';
import { createTestDevice, launchApp } from '../../support/startApp';

it.each([
  [SCAM, 'scam'],
  ['paypa1.com', 'scam'],
  ['  HTTPS://XN--PYPAL-4VE.COM/login\n', 'scam'],
  [`${'https://example.org/a '.repeat(100)} paypa1.com`, 'scam'],
  [PROMOTION, 'promotion'],
  ['bit.ly/x1', 'suspicious'],
  ['http://203.0.114.9/', 'suspicious'],
  ['Your code is 449021. paypa1.com', 'suspicious'],
  ['https://www.paypal.com/signin', 'ham'],
  ['bücher.de', 'ham'],
  ['http://192.168.1.1/', 'ham'],
  ['See you at eight', 'ham'],
])('rates %j as %s on iOS without permissions', async (text, expectedOutcome) => {
  const device = createTestDevice('ios');
  device.permissions.denyAll();
  const { store } = await launchApp(device);

  expect(getScamOutcome(await store.dispatch(assessText(text)))).toBe(expectedOutcome);
});

it('keeps the checked text out of every action', async () => {
  const { actions, store } = await launchApp();

  await store.dispatch(assessText(SCAM));

  expect(JSON.stringify(actions)).not.toContain('parcel');
});
