import {
  allowedDomainRemoved,
  linkBlocked,
  linkSettingsLoaded,
  linksSlice,
  MAX_ALLOWED_DOMAIN_COUNT,
  MAX_LINK_BLOCK_COUNT,
  selectLinkSettings,
} from '../../../src/store/links/linksSlice';
import { allowDomain, checkUrl } from '../../../src/store/links/linkThunks';
import { FAKE_THREATS } from '../../fakes/fakeSignatures';
import { createTestDevice, launchApp, restartApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

async function launchWithFullAllowlist() {
  const app = await launchApp();
  const longestDomain = `${'𠀀'.repeat(55)}.`.repeat(4);
  app.store.dispatch(allowDomain(longestDomain));
  const { allowlist: entries } = selectLinkSettings(app.store.getState());
  const allowlist = Array(MAX_ALLOWED_DOMAIN_COUNT).fill(entries).flat();
  app.store.dispatch(linkSettingsLoaded({ isEnabled: true, allowlist }));
  return app;
}

it('checks a URL on iOS', async () => {
  const { store } = await launchApp(createTestDevice('ios'));

  const threat = await store.dispatch(checkUrl(FAKE_THREATS.phishingDomain));

  expect(threat.rule).toBe('phishingDomain');
});

it('applies an allowlist entry after a restart', async () => {
  const app = await launchApp();
  app.store.dispatch(allowDomain(' HTTPS://WWW.PAYPA1.COM/signin '));

  const { store } = await restartApp(app);

  expect(await store.dispatch(checkUrl('paypa1.com'))).toBeNull();
});

it('checks a site again once it is removed from the allowlist', async () => {
  const { store } = await launchApp();
  store.dispatch(allowDomain('paypa1.com'));
  await store.dispatch(checkUrl('paypa1.com'));

  store.dispatch(allowedDomainRemoved('paypa1.com'));

  expect(await store.dispatch(checkUrl('paypa1.com'))).not.toBeNull();
});

it('refuses a site that is already allowed', async () => {
  const { store } = await launchApp();
  store.dispatch(allowDomain('example.com'));

  expect(store.dispatch(allowDomain('www.Example.com'))).toBe('duplicate');
});

it('refuses a site when the allowlist is full', async () => {
  const { store } = await launchWithFullAllowlist();

  expect(store.dispatch(allowDomain('example.com'))).toBe('full');
});

it('keeps a full allowlist within the storage budget', async () => {
  const { store } = await launchWithFullAllowlist();

  const storedText = JSON.stringify(selectLinkSettings(store.getState()));

  expect(Buffer.byteLength(storedText)).toBeLessThan(STORAGE_BUDGET_BYTES.linkSettings);
});

it('keeps 100,000 blocked links within the storage budget', () => {
  const action = linkBlocked({
    id: crypto.randomUUID(),
    threat: {
      rule: 'homograph',
      host: 'x'.repeat(253),
      displayHost: '𠀀'.repeat(240),
      markedIndexes: Array.from({ length: 240 }, (_, index) => index),
      imitatedDomain: 'x'.repeat(253),
    },
    path: '\u0001'.repeat(5000),
    origin: 'addressBar',
    packageName: 'com.google.android.apps.messaging',
    occurredAtMs: 1_800_000_000_000,
  });
  let state = linksSlice.getInitialState();

  for (let index = 0; index < 100_000; index += 1) {
    state = linksSlice.reducer(state, action);
  }

  expect(state.blocks).toHaveLength(MAX_LINK_BLOCK_COUNT);
  expect(Buffer.byteLength(JSON.stringify(state.blocks))).toBeLessThan(
    STORAGE_BUDGET_BYTES.linkBlocks,
  );
});
