import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { appLocked } from '../../src/store/session/sessionSlice';
import { failScreenLock, getPhotos } from '../store/intruders/intruderActions';
import {
  enterPin,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { startApp, TEST_PIN, WRONG_PIN } from '../support/startApp';

async function enterThreeWrongPins() {
  const app = await renderApp(await startApp());
  await openTab('More');
  await pressButton(/Settings/);
  await pressSwitch('Wrong-attempt alarm');
  await pressButton('Back');
  await runAndSettle(() => app.store.dispatch(appLocked()));
  await enterPin(WRONG_PIN);
  await enterPin(WRONG_PIN);
  await enterPin(WRONG_PIN);
  return app;
}

async function openViewer(photoCount) {
  const app = await startApp();
  await failScreenLock(app, 3 * photoCount);
  await renderApp(app);
  await openTab('More');
  await pressButton(/Intruders/);
  await runAndSettle(() =>
    fireEvent.press(screen.getAllByRole('button', { name: /Lock screen/ })[0]),
  );
  return app;
}

/** Moves the fingers from `firstEvent` to `lastEvent`, then lifts them. */
function performGesture(testId, firstEvent = {}, lastEvent = {}) {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...firstEvent, state: State.BEGAN },
      { ...firstEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.END },
    ]),
  );
}

async function deleteCurrentPhoto() {
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('three wrong PINs with the wrong-attempt alarm on', () => {
  it('saves a photo with the trigger appUnlock', async () => {
    const app = await enterThreeWrongPins();

    expect(getPhotos(app)).toMatchObject([{ trigger: 'appUnlock' }]);
  });

  it('sounds the alarm', async () => {
    const { device } = await enterThreeWrongPins();

    expect(device.alarmPlayer.output).toMatchObject({ causes: ['wrongAttempt'] });
  });

  it('leaves a new photo that zooms in Intruders', async () => {
    await enterThreeWrongPins();
    await enterPin(TEST_PIN);
    await pressButton('1 new');
    await pressButton(/Lapwing unlock/);

    await performGesture('pinch', { scale: 1 }, { scale: 2.5 });

    expect(screen.getByText('250%')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('zooms at a double tap', async () => {
    await openViewer(1);

    await performGesture('doubleTap');

    expect(screen.getByText('300%')).toBeOnTheScreen();
  });

  it('shows the next photo at a swipe', async () => {
    await openViewer(2);

    await performGesture('swipe', { translationX: 0 }, { translationX: -400, velocityX: 0 });

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('resets the zoom for the next photo', async () => {
    await openViewer(2);
    await pressButton('Zoom in');

    await pressButton('Next');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('holds no decrypted photo once the app has locked', async () => {
    const { store } = await openViewer(1);
    const findPhotos = () =>
      screen.UNSAFE_root.findAll(({ props }) => props.source?.uri?.startsWith('data:image/jpeg'));
    expect(findPhotos()).not.toHaveLength(0);

    await runAndSettle(() => store.dispatch(appLocked()));

    expect(findPhotos()).toHaveLength(0);
  });

  it('shows the remaining photo after a deletion', async () => {
    await openViewer(2);

    await deleteCurrentPhoto();

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('returns to the gallery after the last deletion', async () => {
    await openViewer(1);

    await deleteCurrentPhoto();

    expect(screen.getByText('No intruder photos')).toBeOnTheScreen();
  });

  it('leaves no photo marked as new once the gallery is closed', async () => {
    await openViewer(2);

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Intruders/ })).not.toHaveTextContent(/new/);
  });
});
