import {
  getBlockedItems,
  getShownTexts,
  HAM,
  receiveText,
  SCAM,
  startFilter,
  STRANGER,
} from './spamApp';
import { refreshPermissions } from '../../../src/store/permissions/permissionThunks';
import { saveContact } from '../../../src/store/sms/contactThunks';
import { enableChannel } from '../../../src/store/spam/channelThunks';
import { saveRule } from '../../../src/store/spam/ruleThunks';
import { selectChannelStatus } from '../../../src/store/spam/spamSelectors';
import { flushPromises, launchApp, restartApp, startApp } from '../../support/startApp';

async function postConversation(app, texts, sender = STRANGER) {
  app.device.notificationSource.postSmsNotification(sender, texts);
  await flushPromises();
}

async function receiveSms(app, body, sender = STRANGER) {
  app.device.smsGateway.receiveMessage(sender, body);
  await flushPromises();
}

describe('built-in detection', () => {
  it('is off on a fresh install', async () => {
    const app = await startApp();

    await receiveText(app, SCAM);

    expect(getBlockedItems(app)).toEqual([]);
  });

  it('logs a scam with its warning signs', async () => {
    const app = await startFilter();

    await receiveText(app, SCAM);

    expect(getBlockedItems(app)).toMatchObject([
      {
        channel: 'sms',
        sender: STRANGER,
        body: SCAM,
        reason: { reasons: expect.arrayContaining(['deliveryProblem']) },
      },
    ]);
  });

  it('logs an event that holds no part of the message', async () => {
    const app = await startFilter();

    await receiveText(app, SCAM);

    expect(app.getEventDetails()).toEqual([{ kind: 'spamBlocked', channel: 'sms', cause: 'scam' }]);
  });

  it('blocks harmless wording around a look-alike link', async () => {
    const app = await startFilter();

    await receiveText(app, 'lol is this you? https://p\u0430ypal.com/photo');

    expect(getBlockedItems(app)).toMatchObject([
      { reason: { linkThreats: [{ rule: 'homograph' }] } },
    ]);
  });

  it.each([
    HAM,
    'Your login code is 449021.',
    'Rs 310 debited from A/c XX7712. Not you? Call 18005550122',
  ])('leaves %j showing', async (body) => {
    const app = await startFilter();

    await receiveText(app, body);

    expect(getShownTexts(app)).toEqual([body]);
  });

  it.each([
    ['a saved contact', ({ device }) => device.contactDirectory.savedSenders.push(STRANGER)],
    [
      'a trusted contact',
      ({ store }) => store.dispatch(saveContact({ label: 'Home', phoneText: '202 555 0166' })),
    ],
    [
      'an allowed sender',
      ({ store }) =>
        store.dispatch(saveRule({ kind: 'allowedSender', value: STRANGER, channel: 'sms' })),
    ],
    [
      'everyone without contacts access',
      ({ device }) => device.permissions.setStatus('contacts', 'denied'),
    ],
  ])('spares %s', async (_, setUpSender) => {
    const app = await startFilter();
    setUpSender(app);

    await receiveText(app, SCAM);

    expect(getShownTexts(app)).toEqual([SCAM]);
  });

  it('judges a text that arrived while the process was dead', async () => {
    const app = await startFilter();
    await flushPromises();
    app.endProcess();
    await receiveText(app, SCAM);

    expect(getShownTexts(await launchApp(app.device))).toEqual([]);
  });
});

describe('the notification of a blocked text', () => {
  it('is removed when it arrives second', async () => {
    const app = await startFilter();

    await receiveText(app, SCAM);

    expect(getShownTexts(app)).toEqual([]);
  });

  it.each([0, 20_000])('is removed when it arrives %d ms first', async (delayMs) => {
    const app = await startFilter();

    await postConversation(app, [SCAM]);
    await app.advanceTime(delayMs);
    await receiveSms(app, SCAM);

    expect(getShownTexts(app)).toEqual([]);
  });

  it.each([0, 20_000])(
    'adds no second item when it matches a rule %d ms first',
    async (delayMs) => {
      const app = await startFilter(['eight']);

      await postConversation(app, [HAM], '(202) 555-0166');
      await app.advanceTime(delayMs);
      await receiveSms(app, HAM);
      await app.advanceTime(10_000);

      expect(getBlockedItems(app)).toHaveLength(1);
    },
  );

  it('is removed when it shows a shortened text', async () => {
    const app = await startFilter();

    await receiveSms(app, SCAM);
    await postConversation(app, [`${SCAM.slice(0, 50)}…`]);

    expect(getShownTexts(app)).toEqual([]);
  });

  it('stays when it also holds a legitimate text', async () => {
    const app = await startFilter();
    await receiveText(app, HAM);

    await receiveSms(app, SCAM);
    await postConversation(app, [HAM, SCAM]);
    await app.advanceTime(10_000);

    expect(getShownTexts(app)).toEqual([HAM, SCAM]);
  });

  it('is removed when it also holds a text that an earlier process blocked', async () => {
    const firstApp = await startFilter(['eight']);
    await receiveText(firstApp, HAM);
    const app = await restartApp(firstApp);

    await receiveSms(app, SCAM);
    await postConversation(app, [HAM, SCAM]);

    expect(getShownTexts(app)).toEqual([]);
  });

  it('is not confused with that of a contact who forwards the same words', async () => {
    const app = await startFilter();
    app.device.contactDirectory.savedSenders.push('+12025550112');
    await receiveText(app, SCAM);

    await postConversation(app, [SCAM], 'Home');
    await receiveSms(app, SCAM, '+12025550112');
    await app.advanceTime(10_000);

    expect(getShownTexts(app)).toEqual([SCAM]);
  });
});

describe('a chat message in the SMS app', () => {
  it.each([
    [[], [SCAM]],
    [['parcel'], []],
  ])('with the keywords %j leaves %j showing', async (keywords, expectedTexts) => {
    const app = await startFilter(keywords);

    await postConversation(app, [SCAM]);
    await app.advanceTime(10_000);

    expect(getShownTexts(app)).toEqual(expectedTexts);
  });
});

it.each([
  'SEC blue42 ALARM',
  'sec  blue42 stop.',
  'Just text SEC blue42 LOCK to me',
  'SEC blue42 ALRM',
])('keeps the passphrase of %j out of every action, although a rule matches', async (body) => {
  const app = await startFilter(['sec']);

  await receiveText(app, body);
  await app.advanceTime(10_000);

  expect(JSON.stringify(app.actions)).not.toContain('blue42');
});

describe('permissions', () => {
  it('are requested when the channel is turned on', async () => {
    const { device, store } = await startApp();
    device.permissions.denyAll();

    await store.dispatch(enableChannel('sms'));

    expect(device.permissions.requestedKinds).toEqual(['sms', 'contacts', 'notificationAccess']);
  });

  it.each([
    ['sms', 'paused'],
    ['notificationAccess', 'paused'],
    ['contacts', 'rulesOnly'],
  ])('without %s give the status %s', async (kind, expectedStatus) => {
    const { device, store } = await startFilter();

    device.permissions.setStatus(kind, 'denied');
    await store.dispatch(refreshPermissions());

    expect(selectChannelStatus(store.getState(), 'sms')).toBe(expectedStatus);
  });

  it('stop a text from being called blocked when its notification cannot be removed', async () => {
    const app = await startFilter();
    app.device.notificationSource.setAccess(false);
    await flushPromises();

    await receiveText(app, SCAM);

    expect(getBlockedItems(app)).toEqual([]);
  });
});
