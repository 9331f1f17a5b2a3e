import {
  getBlockedItems,
  getShownTexts,
  HAM,
  postNotification,
  PROMOTION,
  SCAM,
  startFilter,
} from './spamApp';
import { saveContact } from '../../../src/store/sms/contactThunks';
import { savePassphrase } from '../../../src/store/sms/passphraseThunks';
import { saveRule } from '../../../src/store/spam/ruleThunks';
import { channelToggled } from '../../../src/store/spam/spamSlice';

const CHAT = { key: 'chat', isConversation: true, title: 'Home' };

it.each([PROMOTION, SCAM])('removes the notification %j', async (text) => {
  const app = await startFilter();

  await postNotification(app, [text]);

  expect(getShownTexts(app)).toEqual([]);
});

it('logs a notification under the name of its app', async () => {
  const app = await startFilter();

  await postNotification(app, [PROMOTION], { title: 'Flash sale' });

  expect(getBlockedItems(app)).toMatchObject([
    { channel: 'notification', sender: 'Shop', body: `Flash sale\n${PROMOTION}` },
  ]);
});

it('does not read the notifications of other apps while their channel is off', async () => {
  const { device, store } = await startFilter();

  store.dispatch(channelToggled({ channel: 'notification', isEnabled: false }));

  expect(device.notificationSource.scope.includesOtherApps).toBe(false);
});

it.each([
  'Your card has been blocked after unusual activity. Verify your identity immediately.',
  'Your driver is two minutes away',
  '12 new photos were backed up',
  '',
])('keeps an app’s own message %j', async (text) => {
  const app = await startFilter();

  await postNotification(app, [text]);

  expect(getShownTexts(app)).toEqual([text]);
});

it.each([CHAT, { category: 'msg' }, { packageName: 'com.whatsapp' }])(
  'applies no detection to the chat %j',
  async (fields) => {
    const app = await startFilter();

    await postNotification(app, [SCAM], fields);

    expect(getShownTexts(app)).toEqual([SCAM]);
  },
);

it('applies no detection to an email, whose sender can be a contact', async () => {
  const app = await startFilter();

  await postNotification(app, [PROMOTION], { category: 'email', title: 'Home' });

  expect(getShownTexts(app)).toEqual([PROMOTION]);
});

it('blocks an email by the name of its sender', async () => {
  const app = await startFilter();
  app.store.dispatch(saveRule({ kind: 'sender', value: 'Home', channel: 'notification' }));

  await postNotification(app, [HAM], { category: 'email', title: 'Home' });

  expect(getShownTexts(app)).toEqual([]);
});

it.each([
  { category: 'call' },
  { category: 'missed_call' },
  { category: 'alarm' },
  { isFullScreen: true },
  { packageName: 'com.google.android.deskclock' },
  { packageName: 'com.google.android.cellbroadcastreceiver' },
])('applies no rule to %j', async (fields) => {
  const app = await startFilter(['eight']);

  await postNotification(app, [HAM], fields);

  expect(getShownTexts(app)).toEqual([HAM]);
});

it.each(['home', 'shop', 'com.example.shop'])(
  'blocks a chat by the sender rule %j',
  async (value) => {
    const app = await startFilter();
    app.store.dispatch(saveRule({ kind: 'sender', value, channel: 'notification' }));

    await postNotification(app, [HAM], CHAT);

    expect(getBlockedItems(app)).toMatchObject([
      { sender: 'Home', reason: { kind: 'sender', value } },
    ]);
  },
);

it('keeps a notification in which only one of two messages matches', async () => {
  const app = await startFilter(['casino']);

  await postNotification(app, ['Casino night', HAM], CHAT);

  expect(getShownTexts(app)).toEqual(['Casino night', HAM]);
});

it('logs each message of a growing notification once', async () => {
  const app = await startFilter(['casino']);

  await postNotification(app, ['Casino one'], CHAT);
  await postNotification(app, ['Casino one', 'Casino two'], CHAT);

  expect(getBlockedItems(app).map(({ body }) => body)).toEqual(['Casino two', 'Casino one']);
});

it('keeps an update that replaced spam before the spam was judged', async () => {
  const app = await startFilter();

  app.device.notificationSource.postNotification({ key: 'shop', texts: [PROMOTION] });
  await postNotification(app, [HAM], { key: 'shop' });

  expect(getShownTexts(app)).toEqual([HAM]);
});

it.each([true, false])(
  'changes no state for a command in a chat notification (isFromSmsApp %s)',
  async (isFromSmsApp) => {
    const app = await startFilter(['sec']);
    await app.store.dispatch(savePassphrase('blue42'));
    app.store.dispatch(saveContact({ label: 'Home', phoneText: '+15550100' }));
    await app.advanceTime(1000);
    const stateBefore = app.store.getState();

    await postNotification(app, ['SEC blue42 ALARM'], { ...CHAT, isFromSmsApp });
    await app.advanceTime(10_000);

    expect(app.store.getState()).toEqual(stateBefore);
  },
);
