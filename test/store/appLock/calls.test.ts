import { createWindow } from '../../fakes/fakeWindowMonitor';
import {
  BROWSER,
  getShownPromptName,
  getVisibleNames,
  showWindows,
  startAtPrompt,
  startWithLocks,
  submitPin,
} from '../../support/appLock';

function openActivity(app, className) {
  return showWindows(app, createWindow(BROWSER, { activityName: `${BROWSER}.${className}` }));
}

it.each([
  'CallActivity',
  'InCallActivity',
  'IncomingCallActivity',
  'VideoCallActivity',
  'VoipActivityV3',
  'WebRtcCallActivity',
])('shows the %s of a locked app', async (className) => {
  const app = await startWithLocks();

  await openActivity(app, className);

  expect(getVisibleNames(app)).toEqual([BROWSER]);
});

it.each(['CallHistoryActivity', 'CallbackActivity', 'MarginCallActivity', 'calls.MainActivity'])(
  'prompts at the %s of a locked app',
  async (className) => {
    const app = await startWithLocks();

    await openActivity(app, className);

    expect(getShownPromptName(app)).toBe(BROWSER);
  },
);

describe('the call screen of a locked app', () => {
  it('shows when JavaScript does not answer', async () => {
    const app = await startWithLocks();
    app.endProcess();

    await openActivity(app, 'CallActivity');

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('replaces the prompt for that app', async () => {
    const app = await startAtPrompt();

    await openActivity(app, 'CallActivity');

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('opens no other screen of that app', async () => {
    const app = await startWithLocks();
    await openActivity(app, 'CallActivity');

    await openActivity(app, 'ChatActivity');

    expect(getShownPromptName(app)).toBe(BROWSER);
  });

  it('does not count as leaving that app', async () => {
    const app = await startAtPrompt();
    await submitPin(app);
    await openActivity(app, 'CallActivity');
    await app.advanceTime(60_000);

    await openActivity(app, 'ChatActivity');

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });
});
