import { screen } from '@testing-library/react-native';

import { BROWSER_PACKAGE_NAME } from '../fakes/fakeLinkSource';
import { pressButton, pressSwitch, renderApp, runAndSettle } from '../support/renderApp';
import { startApp } from '../support/startApp';

const LOOKALIKE_URL = 'https://xn--pypal-4ve.com/signin';
const CYRILLIC_A = '\u0430';

async function openLookalikeDomain() {
  const { device } = await renderApp(await startApp());
  await pressButton(/Link protection is off/i);
  await pressSwitch(/Check links/);
  await runAndSettle(() => device.activityControl.moveToBack());
  await runAndSettle(() => device.linkSource.openUrl(LOOKALIKE_URL));
  return device;
}

describe('opening a punycode look-alike domain with link protection on', () => {
  it('shows a warning that names the imitated site', async () => {
    await openLookalikeDomain();

    expect(screen.getByText('This site is an imitation')).toBeVisible();
    expect(screen.getByText('paypal.com')).toBeVisible();
  });

  it('marks the swapped letter', async () => {
    await openLookalikeDomain();

    expect(screen.getByText(CYRILLIC_A)).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('offers no way to edit the allowlist', async () => {
    await openLookalikeDomain();

    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(screen.getAllByRole('button', { name: /^(Go back|Proceed anyway)$/ })).toHaveLength(2);
  });

  it('plays the warning sound', async () => {
    const { soundPlayer } = await openLookalikeDomain();

    expect(soundPlayer.playedSounds).toEqual([{ soundId: 'warning' }]);
  });

  it('leaves the page on "Go back"', async () => {
    const { linkSource } = await openLookalikeDomain();

    await pressButton('Go back');

    expect(linkSource.backPackageNames).toEqual([BROWSER_PACKAGE_NAME]);
  });

  it('lists the link as blocked', async () => {
    const { activityControl } = await openLookalikeDomain();

    await pressButton('Go back');
    await runAndSettle(() => activityControl.bringToFront());

    expect(screen.getByText('Look-alike of paypal.com')).toBeOnTheScreen();
  });
});
