import { screen } from '@testing-library/react-native';

import { getShownTexts, HAM, receiveText, SCAM, startFilter } from '../../store/spam/spamApp';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  runAndSettle,
} from '../../support/renderApp';
import { createTestDevice, startApp } from '../../support/startApp';

async function openScreen(app, rowName) {
  await renderApp(app);
  await openTab('More');
  await pressButton(rowName);
  return app;
}

describe('Spam Filter', () => {
  async function typeKeyword(keyword) {
    await pressRadio(/Rules/);
    await pressButton('Add a rule');
    await enterText('Word or phrase to block', keyword);
  }

  async function addKeyword(keyword) {
    await typeKeyword(keyword);
    await pressButton('Save');
  }

  it('shows "Permission needed" when notification access is refused', async () => {
    const app = await openScreen(await startApp(), /Spam Filter/);
    app.device.permissions.setStatus('notificationAccess', 'denied');
    app.device.permissions.requestOutcome = 'denied';

    await pressSwitch(/App notifications/);

    expect(screen.getByText('Permission needed')).toBeOnTheScreen();
  });

  it('explains why a blank rule is refused', async () => {
    await openScreen(await startFilter(), /Spam Filter/);

    await addKeyword('  ');

    expect(screen.getByText('Type something for the rule to match.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed rule', async () => {
    await openScreen(await startFilter(), /Spam Filter/);
    await typeKeyword('eight');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('names the keyword that blocked a text', async () => {
    const app = await openScreen(await startFilter(), /Spam Filter/);
    await addKeyword(' EIGHT ');
    await runAndSettle(() => receiveText(app, HAM));

    await pressRadio(/Blocked/);
    await pressButton(/See you at eight/);

    expect(screen.getByText('It contains your keyword “EIGHT”.')).toBeOnTheScreen();
  });

  it('stops blocking a sender who is allowed after a restore', async () => {
    const app = await openScreen(await startFilter(), /Spam Filter/);
    await runAndSettle(() => receiveText(app, SCAM));

    await pressButton(/Your parcel is on hold/);
    await pressButton('Restore');
    await pressButton('Always allow');
    await runAndSettle(() => receiveText(app, `Again: ${SCAM}`));

    expect(getShownTexts(app)).toEqual([`Again: ${SCAM}`]);
  });
});

describe('"Is this a scam?" on iOS', () => {
  async function checkPastedText(text) {
    const { device } = await openScreen(await startApp(createTestDevice('ios')), /Is this a scam/);
    device.clipboard.text = text;
    await pressButton('Paste');
    await pressButton('Check');
  }

  it.each([
    ['the verdict', SCAM, 'This looks like a scam'],
    ['a reason', SCAM, 'Claims a delivery problem'],
    ['the next step', SCAM, 'Check the delivery in the shop’s or courier’s own app.'],
    ['the imitated site', 'paypa1.com', 'paypal.com'],
    ['the absence of signs', HAM, 'No warning signs found'],
    ['the length limit', 'x'.repeat(5001), /longer than 5,000 characters/],
  ])('states %s', async (_, text, expectedText) => {
    await checkPastedText(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('never calls a message safe', async () => {
    await checkPastedText(HAM);

    expect(screen.queryByText(/\bsafe\b/i)).toBeNull();
  });
});
