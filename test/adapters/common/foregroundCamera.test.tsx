import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import {
  createForegroundCamera,
  EXPOSURE_DELAY_MS,
} from '../../../src/adapters/common/foregroundCamera';
import { FakeClock } from '../../fakes/fakeClock';
import { silenceLoggedFailures, throwError } from '../android/fakeBindings';

const CACHED_PHOTO_DIRECTORY = 'cache/Camera';

silenceLoggedFailures();

function createFileSystem(directories) {
  class Directory {
    constructor(...segments) {
      this.path = segments.join('/');
      this.exists = directories.has(this.path);
    }

    delete() {
      directories.delete(this.path);
    }
  }
  class File {
    async bytes() {
      return directories.has(CACHED_PHOTO_DIRECTORY) ? Uint8Array.of(1, 2, 3) : throwError();
    }
  }
  return { Directory, File, Paths: { cache: 'cache' } };
}

function findCameraView() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

function startCapture(getPicture = () => ({ uri: `${CACHED_PHOTO_DIRECTORY}/photo.jpg` })) {
  const clock = new FakeClock();
  const directories = new Set();
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async (options) => {
        directories.add(CACHED_PHOTO_DIRECTORY);
        return getPicture(options);
      },
    }));
    return <View testID="camera" {...props} />;
  }
  const camera = createForegroundCamera(CameraView, createFileSystem(directories), clock);
  const results = [];
  const stopCapture = camera.startCapture((result) => results.push(result));
  render(<camera.HostView />);
  const advanceTime = (durationMs) => clock.advanceTime(durationMs, setImmediate);
  return { advanceTime, directories, results, stopCapture };
}

async function takePicture(getPicture) {
  const capture = startCapture(getPicture);
  fireEvent(findCameraView(), 'cameraReady');
  await capture.advanceTime(EXPOSURE_DELAY_MS);
  return capture;
}

it('opens the front camera', () => {
  startCapture();

  expect(findCameraView()).toHaveProp('facing', 'front');
});

it('reports the picture once exposure has settled', async () => {
  const { results } = await takePicture();

  expect(results).toEqual([{ status: 'captured', jpegBytes: Uint8Array.of(1, 2, 3) }]);
});

it('turns the shutter sound off', async () => {
  const getPicture = jest.fn();

  await takePicture(getPicture);

  expect(getPicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

it('takes one picture when the camera reports readiness again', async () => {
  const { advanceTime, results } = await takePicture();

  fireEvent(findCameraView(), 'cameraReady');
  await advanceTime(EXPOSURE_DELAY_MS);

  expect(results).toHaveLength(1);
});

it('reports a rejection as a failure', async () => {
  const { results } = await takePicture(throwError);

  expect(results).toEqual([{ status: 'failed' }]);
});

it('reports a camera that does not start as busy', () => {
  const { results } = startCapture();

  fireEvent(findCameraView(), 'mountError');

  expect(results).toEqual([{ status: 'busy' }]);
});

it.each([
  ['success', undefined],
  ['failure', throwError],
])('deletes the cached plaintext after a %s', async (_outcome, getPicture) => {
  const { directories } = await takePicture(getPicture);

  expect(directories.size).toBe(0);
});

it('deletes the cached plaintext of an earlier process', () => {
  const directories = new Set([CACHED_PHOTO_DIRECTORY]);

  createForegroundCamera(View, createFileSystem(directories), new FakeClock());

  expect(directories.size).toBe(0);
});

it('unmounts the camera when the capture is stopped', () => {
  const { stopCapture } = startCapture();

  act(stopCapture);

  expect(findCameraView()).toBeNull();
});
