import { enableChannel } from '../../../src/store/spam/channelThunks';
import { saveRule } from '../../../src/store/spam/ruleThunks';
import { selectBlockedItems } from '../../../src/store/spam/spamSlice';
import { flushPromises, startApp, type TestApp } from '../../support/startApp';

export const STRANGER = '+12025550166';
export const SCAM =
  'Your parcel is on hold. Pay the $0.99 fee today: https://parcel-redelivery.example/pay';
export const PROMOTION = 'Up to 70% off everything until midnight. Hurry, shop the deals now!';
export const HAM = 'See you at eight';

/** Starts an app with both channels on, and with a rule for each of `keywords`. */
export async function startFilter(keywords: string[] = []) {
  const app = await startApp();
  await app.store.dispatch(enableChannel('sms'));
  await app.store.dispatch(enableChannel('notification'));
  for (const value of keywords) {
    app.store.dispatch(saveRule({ kind: 'keyword', value, channel: 'both' }));
  }
  return app;
}

/** Delivers an SMS, then its notification. */
export async function receiveText({ device }: TestApp, body: string, sender = STRANGER) {
  device.smsGateway.receiveMessage(sender, body);
  device.notificationSource.postSmsNotification(sender, [body]);
  await flushPromises();
}

export async function postNotification({ device }: TestApp, texts: string[], fields = {}) {
  device.notificationSource.postNotification({ texts, ...fields });
  await flushPromises();
}

export function getBlockedItems({ store }: TestApp) {
  return selectBlockedItems(store.getState());
}

export function getShownTexts({ device }: TestApp) {
  return device.notificationSource.notifications.flatMap(({ texts }) => texts);
}
