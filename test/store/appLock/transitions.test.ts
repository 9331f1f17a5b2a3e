import { cancelPrompt } from '../../../src/store/appLock/promptThunks';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { createWindow, SYSTEM_PACKAGES } from '../../fakes/fakeWindowMonitor';
import {
  BROWSER,
  getPrompt,
  getShownPromptName,
  getVisibleNames,
  NOTES,
  openApp,
  showFloatingWindows,
  showWindows,
  startAtPrompt,
  startWithLocks,
  submitPin,
  WALLET,
} from '../../support/appLock';
import { flushPromises } from '../../support/startApp';

const { dialer, launcher } = SYSTEM_PACKAGES;

describe('a gesture that shows a locked app before Lapwing has paused', () => {
  async function switchToBrowser(app, transitionNames) {
    const getWindows = jest.spyOn(app.device.windowMonitor, 'getWindows');
    getWindows.mockReturnValue(transitionNames.map((name) => createWindow(name)));
    await showFloatingWindows(app);
    getWindows.mockRestore();
    await openApp(app, BROWSER);
  }

  describe.each([
    ['both windows', [OWN_PACKAGE_NAME, BROWSER]],
    ['only that app', [BROWSER]],
  ])('and reports %s', (_title, transitionNames) => {
    it.each([
      ['Lapwing', startWithLocks],
      ['the prompt', startAtPrompt],
    ])('leads from %s to the prompt', async (_startTitle, startTestApp) => {
      const app = await startTestApp();

      await switchToBrowser(app, transitionNames);

      expect(getShownPromptName(app)).toBe(BROWSER);
    });
  });

  it('raises the prompt at the pause, without another window event', async () => {
    const app = await startAtPrompt();
    jest.spyOn(app.device.windowMonitor, 'getWindows').mockReturnValue([createWindow(BROWSER)]);
    await showFloatingWindows(app);

    app.device.activityControl.moveToBack();

    expect(getShownPromptName(app)).toBe(BROWSER);
  });
});

it('moves back an activity that arrives after a call has ended its prompt', async () => {
  const app = await startWithLocks();
  const { activityControl } = app.device;
  jest.spyOn(activityControl, 'bringToFront').mockImplementationOnce(() => {});
  await openApp(app, BROWSER);
  await openApp(app, dialer);

  activityControl.bringToFront();
  await flushPromises();

  expect(getVisibleNames(app)).toEqual([dialer]);
});

describe('a locked app beside another window', () => {
  const floatingWindow = createWindow(BROWSER, { mode: 'partial' });

  async function cancelFloatingPrompt() {
    const app = await startWithLocks();
    await openApp(app, NOTES);
    await showFloatingWindows(app, floatingWindow);
    app.store.dispatch(cancelPrompt());
    await app.advanceTime(5000);
    return app;
  }

  it('prompts for each half of a split screen', async () => {
    const app = await startWithLocks();
    await showWindows(app, floatingWindow, createWindow(WALLET, { mode: 'partial' }));

    await submitPin(app);

    expect(getShownPromptName(app)).toBe(WALLET);
  });

  it('stays covered, with the launcher usable, after a cancellation', async () => {
    expect(getVisibleNames(await cancelFloatingPrompt())).toEqual([launcher]);
  });

  it('does not prompt in a loop when it reappears from behind a cancelled prompt', async () => {
    const app = await startWithLocks();
    await showWindows(app, floatingWindow, createWindow(launcher));
    app.store.dispatch(cancelPrompt());
    await app.advanceTime(300);

    await showWindows(app, floatingWindow, createWindow(launcher));

    expect(getVisibleNames(app)).toEqual([launcher]);
  });

  it('prompts when it is opened again some seconds after a cancellation', async () => {
    const app = await cancelFloatingPrompt();
    await showFloatingWindows(app);

    await showFloatingWindows(app, floatingWindow);

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('prompts again from the Unlock button of its cover', async () => {
    const app = await cancelFloatingPrompt();

    app.device.windowMonitor.pressCoverUnlock();
    await flushPromises();

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('prompts again when it is maximized', async () => {
    const app = await cancelFloatingPrompt();

    await showFloatingWindows(app, createWindow(BROWSER));

    expect(getShownPromptName(app)).toBe(BROWSER);
  });
});

describe('a locked app in picture-in-picture', () => {
  const videoWindow = createWindow(BROWSER, { mode: 'pictureInPicture' });

  async function startWithVideoWindow() {
    const app = await startWithLocks();
    await openApp(app, NOTES);
    await showFloatingWindows(app, videoWindow);
    return app;
  }

  it('is covered without interrupting the app in front', async () => {
    expect(getVisibleNames(await startWithVideoWindow())).toEqual([NOTES]);
  });

  it('prompts when it is expanded', async () => {
    const app = await startWithVideoWindow();

    await showFloatingWindows(app, createWindow(BROWSER));

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('does not prompt after another lock is opened', async () => {
    const app = await startWithVideoWindow();
    await openApp(app, WALLET);

    await submitPin(app);

    expect(getVisibleNames(app)).toEqual([WALLET]);
  });

  it('keeps the prompt whose arrival shrank it', async () => {
    const app = await startWithLocks();
    jest.spyOn(app.device.activityControl, 'bringToFront').mockImplementation(() => {});
    await openApp(app, BROWSER);

    await showWindows(app, videoWindow, createWindow(launcher));

    expect(getPrompt(app)).toEqual({ kind: 'app', packageName: BROWSER });
  });
});
