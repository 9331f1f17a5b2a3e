import { selectIsLinkProtectionOff } from '../../../src/store/links/linkSelectors';
import {
  linkProtectionToggled,
  selectLinkBlocks,
  selectLinkWarning,
} from '../../../src/store/links/linksSlice';
import { proceedToLink, rejectLink } from '../../../src/store/links/warningThunks';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { refreshPermissions } from '../../../src/store/permissions/permissionThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { BROWSER_PACKAGE_NAME } from '../../fakes/fakeLinkSource';
import {
  createTestDevice,
  flushPromises,
  launchApp,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/startApp';

const SCAM_URL = 'paypa1.com/signin';

function addLinkHelpers(app: TestApp) {
  const { device, store } = app;
  const getWarning = () => selectLinkWarning(store.getState());
  return {
    ...app,
    getWarning,
    getBlocks: () => selectLinkBlocks(store.getState()),
    pressGoBack: () => store.dispatch(rejectLink(getWarning())),
    pressProceed: () => store.dispatch(proceedToLink(getWarning())),
    openUrl: async (url = SCAM_URL) => {
      device.linkSource.openUrl(url);
      await flushPromises();
    },
    showMessageUrls: async (urls = [SCAM_URL]) => {
      device.linkSource.showMessageUrls(urls);
      await flushPromises();
    },
  };
}

/** Starts with link protection on and another app in front. */
async function startProtectedApp() {
  const app = await startApp();
  app.store.dispatch(linkProtectionToggled(true));
  app.device.activityControl.moveToBack();
  await flushPromises();
  return addLinkHelpers(app);
}

describe('a dangerous page', () => {
  it('raises the app', async () => {
    const { device, openUrl } = await startProtectedApp();

    await openUrl();

    expect(device.appLifecycle.isForeground()).toBe(true);
  });

  it('warns once while it stays on screen', async () => {
    const { device, getBlocks, openUrl } = await startProtectedApp();

    await Promise.all([openUrl(), openUrl(), openUrl('paypa1.com/step-2')]);

    expect(getBlocks()).toHaveLength(1);
    expect(device.soundPlayer.playedSounds).toHaveLength(1);
  });

  it('is silent when the link sound is off', async () => {
    const { device, openUrl, store } = await startProtectedApp();
    store.dispatch(settingsChanged({ isLinkSoundEnabled: false }));

    await openUrl();

    expect(device.soundPlayer.playedSounds).toEqual([]);
  });

  it('is logged without its user info, query or fragment', async () => {
    const { actions, getBlocks, openUrl } = await startProtectedApp();

    await openUrl('https://hunter2@paypa1.com/signin?code=hunter2#hunter2');

    expect(getBlocks()).toMatchObject([{ threat: { host: 'paypa1.com' }, path: '/signin' }]);
    expect(JSON.stringify(actions)).not.toContain('hunter2');
  });

  it('warns when it was opened before the process started', async () => {
    const { device, endProcess } = await startProtectedApp();
    endProcess();
    device.linkSource.openUrl(SCAM_URL);

    const { store } = await launchApp(device);

    expect(selectActiveOverlay(store.getState())).toBe('linkWarning');
  });

  it('warns again after the owner left the warning through Recents', async () => {
    const { device, getBlocks, openUrl } = await startProtectedApp();
    await openUrl();

    device.activityControl.moveToBack();
    await openUrl();

    expect(getBlocks()).toHaveLength(2);
    expect(device.appLifecycle.isForeground()).toBe(true);
  });

  it('posts a notification when the phone refuses to raise the app', async () => {
    const { advanceTime, device, openUrl } = await startProtectedApp();
    device.activityControl.bringToFront = () => {};

    await openUrl();
    await advanceTime(2000);

    expect(device.notifier.notifications).toMatchObject([
      { body: expect.stringContaining('paypa1.com') },
    ]);
  });

  it('is not silenced by an earlier warning that never appeared', async () => {
    const { advanceTime, device, openUrl } = await startProtectedApp();
    device.activityControl.bringToFront = () => {};
    await openUrl();
    await advanceTime(60_000);

    await openUrl();

    expect(device.soundPlayer.playedSounds).toHaveLength(2);
  });

  it('is ignored after link protection is turned off', async () => {
    const { device, getWarning, openUrl, store } = await startProtectedApp();

    store.dispatch(linkProtectionToggled(false));
    await openUrl();

    expect(device.linkSource.isReading()).toBe(false);
    expect(getWarning()).toBeNull();
  });
});

describe('"Go back"', () => {
  it('presses Back in the browser, not in Lapwing', async () => {
    const { device, openUrl, pressGoBack } = await startProtectedApp();
    await openUrl();

    pressGoBack();

    expect(device.linkSource.backPackageNames).toEqual([BROWSER_PACKAGE_NAME]);
  });

  it('presses Back once for a double tap', async () => {
    const { device, getWarning, openUrl, store } = await startProtectedApp();
    await openUrl();
    const warning = getWarning();

    store.dispatch(rejectLink(warning));
    store.dispatch(rejectLink(warning));

    expect(device.linkSource.backPackageNames).toHaveLength(1);
  });

  it.each([
    ['warns again when the page ignores Back', true],
    ['does not warn again once the browser has left the page', false],
  ])('%s', async (_description, isBackIgnored) => {
    const { advanceTime, device, getWarning, openUrl, pressGoBack } = await startProtectedApp();
    device.linkSource.isBackIgnored = isBackIgnored;
    await openUrl();

    pressGoBack();
    await advanceTime(2000);

    expect(getWarning() !== null).toBe(isBackIgnored);
  });

  it.each([
    ['ignores the page while the browser is leaving it', 500, 1],
    ['warns when the page is opened again', 2000, 2],
  ])('%s', async (_description, delayMs, expectedBlockCount) => {
    const { advanceTime, getBlocks, openUrl, pressGoBack } = await startProtectedApp();
    await openUrl();
    pressGoBack();

    await advanceTime(delayMs);
    await openUrl();

    expect(getBlocks()).toHaveLength(expectedBlockCount);
  });
});

describe('"Proceed anyway"', () => {
  it.each([
    ['covers the host for 10 minutes', 599_999, 'paypa1.com/other', false],
    ['ends after 10 minutes', 600_000, 'paypa1.com/other', true],
    ['does not cover another host', 0, 'www.paypa1.com', true],
  ])('%s', async (_description, delayMs, url, isWarningExpected) => {
    const { advanceTime, getWarning, openUrl, pressProceed } = await startProtectedApp();
    await openUrl();
    pressProceed();

    await advanceTime(delayMs);
    await openUrl(url);

    expect(getWarning() !== null).toBe(isWarningExpected);
  });

  it('leaves a locked app locked', async () => {
    const { openUrl, pressProceed, store } = addLinkHelpers(
      await restartApp(await startProtectedApp()),
    );
    await openUrl();

    pressProceed();

    expect(selectActiveOverlay(store.getState())).toBe('unlock');
  });
});

describe('a link in a message', () => {
  it('does not warn again when the conversation is reopened', async () => {
    const { advanceTime, getWarning, pressGoBack, showMessageUrls } = await startProtectedApp();
    await showMessageUrls();
    pressGoBack();

    await advanceTime(60_000);
    await showMessageUrls();

    expect(getWarning()).toBeNull();
  });

  it('warns again when it is opened', async () => {
    const { getWarning, openUrl, pressGoBack, showMessageUrls } = await startProtectedApp();
    await showMessageUrls();
    pressGoBack();

    await openUrl();

    expect(getWarning()).toMatchObject({ origin: 'addressBar' });
  });

  it('does not close the conversation on "Go back"', async () => {
    const { device, pressGoBack, showMessageUrls } = await startProtectedApp();
    await showMessageUrls();

    pressGoBack();

    expect(device.linkSource.backPackageNames).toEqual([]);
  });

  it('is logged even when another link has the warning', async () => {
    const { getBlocks, showMessageUrls } = await startProtectedApp();

    await showMessageUrls([SCAM_URL, 'example.org', 'arnazon.com']);

    expect(getBlocks().map(({ threat }) => threat.host)).toEqual(['arnazon.com', 'paypa1.com']);
  });
});

describe('the score', () => {
  it.each([
    ['android', false, 'granted', true],
    ['android', true, 'granted', false],
    ['android', true, 'denied', true],
    ['ios', false, 'denied', false],
  ])(
    'on %s with isEnabled %s and accessibility %s counts the feature as off: %s',
    async (platform, isEnabled, status, expected) => {
      const { device, store } = await launchApp(createTestDevice(platform));

      store.dispatch(linkProtectionToggled(isEnabled));
      device.permissions.setStatus('accessibility', status);
      await store.dispatch(refreshPermissions());

      expect(selectIsLinkProtectionOff(store.getState())).toBe(expected);
    },
  );
});

it('keeps protecting when its settings are unreadable', async () => {
  const app = await startProtectedApp();
  await app.device.keyValueStorage.setItem('lapwing.linkSettings', '{');
  const { getWarning, openUrl } = addLinkHelpers(await restartApp(app));

  await openUrl();

  expect(getWarning()).not.toBeNull();
});
