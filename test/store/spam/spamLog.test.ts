import {
  getBlockedItems,
  getShownTexts,
  postNotification,
  PROMOTION,
  receiveText,
  SCAM,
  startFilter,
  STRANGER,
} from './spamApp';
import { DAY_MS } from '../../../src/constants/time';
import { createBlockedItem, MAX_BLOCKED_ITEM_COUNT } from '../../../src/services/spam/blockedItems';
import { MAX_RULE_COUNT, MAX_RULE_LENGTH } from '../../../src/services/spam/spamRules';
import { restoreItem } from '../../../src/store/spam/logThunks';
import { itemBlocked, rulesChanged, spamSlice } from '../../../src/store/spam/spamSlice';
import { flushPromises, restartApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

async function blockScam() {
  const app = await startFilter();
  await receiveText(app, SCAM);
  return app;
}

async function getStoredSizeBytes({ device }, sliceName) {
  await flushPromises();
  return Buffer.byteLength(await device.keyValueStorage.getItem(`lapwing.${sliceName}`));
}

describe('retention', () => {
  it.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('after %d ms leaves %d items', async (durationMs, expectedCount) => {
    const app = await blockScam();

    app.device.clock.skipTime(durationMs);
    await app.advanceTime(0);

    expect(getBlockedItems(app)).toHaveLength(expectedCount);
  });

  it('erases an expired text from storage at start-up', async () => {
    const app = await blockScam();
    app.device.clock.wallTimeMs += 31 * DAY_MS;

    await restartApp(app);

    expect(await app.device.keyValueStorage.getItem('lapwing.spamLog')).not.toContain('parcel');
  });
});

describe('restoring', () => {
  it('posts a copy of the message', async () => {
    const app = await blockScam();

    await app.store.dispatch(restoreItem(getBlockedItems(app)[0]));

    expect(app.device.notifier.notifications).toMatchObject([{ body: `${STRANGER}: ${SCAM}` }]);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('with notifications %s sets isRestored to %s', async (status, isRestored) => {
    const app = await blockScam();
    app.device.permissions.setStatus('notifications', status);

    await app.store.dispatch(restoreItem(getBlockedItems(app)[0]));

    expect(getBlockedItems(app)).toMatchObject([{ isRestored }]);
  });

  it('lets the app post the same notification again', async () => {
    const app = await startFilter();
    await postNotification(app, [PROMOTION]);
    await app.store.dispatch(restoreItem(getBlockedItems(app)[0]));

    await postNotification(app, [PROMOTION]);

    expect(getShownTexts(app)).toEqual([PROMOTION]);
  });
});

describe('the daily summary', () => {
  it('counts a day’s items in one notification', async () => {
    const app = await blockScam();
    await postNotification(app, [PROMOTION]);

    await app.advanceTime(2 * DAY_MS);

    expect(app.device.summaryNotifier.summaries).toMatchObject([
      { title: '2 spam messages silenced' },
    ]);
  });

  it('survives a restart', async () => {
    const app = await restartApp(await blockScam());

    await app.advanceTime(DAY_MS);

    expect(app.device.summaryNotifier.summaries).toHaveLength(1);
  });

  it('is omitted on a day without spam', async () => {
    const app = await startFilter();

    await app.advanceTime(DAY_MS);

    expect(app.device.summaryNotifier.summaries).toEqual([]);
  });
});

describe('storage', () => {
  function createBlockAction(text) {
    const message = {
      channel: 'notification',
      sender: text,
      body: text,
      app: { packageName: 'com.example.shop', label: text },
    };
    const reason = { kind: 'keyword', value: 'x' };
    return itemBlocked(
      createBlockedItem(message, { id: 'id', reason, blockedAtMs: Date.UTC(2030) }),
    );
  }

  function blockMessages({ store }, text, itemCount) {
    Array(itemCount).fill(createBlockAction(text)).forEach(store.dispatch);
  }

  it.each([
    ['short', 'x'],
    ['typical', SCAM.repeat(2)],
    ['long Hindi', 'क'.repeat(10_000)],
    ['escaped', '\u0001'.repeat(10_000)],
  ])('stays below the storage budget when %s items overflow the log', async (_, text) => {
    const app = await startFilter();

    blockMessages(app, text, MAX_BLOCKED_ITEM_COUNT + 100);

    expect(await getStoredSizeBytes(app, 'spamLog')).toBeLessThan(STORAGE_BUDGET_BYTES.spamLog);
  });

  // The whole store needs about 15 s for this many actions, so they go to the reducer.
  it('stays below the storage budget after 100,000 items', () => {
    const actions = Array(100_000).fill(createBlockAction('\u0001'.repeat(10_000)));

    const { log } = actions.reduce(spamSlice.reducer, spamSlice.getInitialState());

    expect(Buffer.byteLength(JSON.stringify(log))).toBeLessThan(STORAGE_BUDGET_BYTES.spamLog);
  });

  it('evicts the oldest item from a full log', async () => {
    const app = await blockScam();

    blockMessages(app, 'x', MAX_BLOCKED_ITEM_COUNT);

    expect(getBlockedItems(app).map(({ body }) => body)).toEqual(
      Array(MAX_BLOCKED_ITEM_COUNT).fill('x'),
    );
  });

  it('stays below the storage budget with the longest rules', async () => {
    const app = await startFilter();
    const rule = {
      id: app.ports.cryptography.createUuid(),
      kind: 'allowedSender',
      value: '\u0001'.repeat(MAX_RULE_LENGTH),
      channel: 'notification',
    };

    app.store.dispatch(rulesChanged(Array(MAX_RULE_COUNT).fill(rule)));

    expect(await getStoredSizeBytes(app, 'spamSettings')).toBeLessThan(
      STORAGE_BUDGET_BYTES.spamSettings,
    );
  });

  it('removes no notification while the log is unreadable', async () => {
    const firstApp = await startFilter();
    await firstApp.device.keyValueStorage.setItem('lapwing.spamLog', '{');
    const app = await restartApp(firstApp);

    await postNotification(app, [PROMOTION]);

    expect(getShownTexts(app)).toEqual([PROMOTION]);
  });
});
