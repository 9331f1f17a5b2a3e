import { flushPromises, startApp, type TestApp } from './startApp';
import { saveContact } from '../../src/store/sms/contactThunks';
import { savePassphrase } from '../../src/store/sms/passphraseThunks';

export const TRUSTED_NUMBER = '+15550100';

/** Starts an app with the passphrase "blue42" and the trusted contact "Home". */
export async function startSmsApp({ phoneText = TRUSTED_NUMBER, regionCode = 'US' } = {}) {
  const app = await startApp();
  app.device.smsGateway.regionCode = regionCode;
  app.store.dispatch(saveContact({ label: 'Home', phoneText }));
  await app.store.dispatch(savePassphrase('blue42'));
  await flushPromises();
  return app;
}

export async function receiveSms(app: TestApp, body: string, sender = TRUSTED_NUMBER) {
  app.device.smsGateway.receiveMessage(sender, body);
  await flushPromises();
}

/** Delivers all the messages at once, as the native queue does after a cold start. */
export async function receiveWrongPassphrases(app: TestApp, messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    app.device.smsGateway.receiveMessage(TRUSTED_NUMBER, `SEC wrong${index} ALARM`);
  }
  await flushPromises();
}

export function getReplies(app: TestApp) {
  return app.device.smsGateway.sentMessages.map(({ body }) => body);
}
