import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { silenceWarnings } from './libraryDoubles';
import { createMicrophoneSource } from '../../../src/adapters/common/microphone';

silenceWarnings();

const BUFFER = { data: Int16Array.of(1, -2).buffer, sampleRate: 48_000, channels: 1 };

/** Subscribes, and leaves the first stream's start pending. */
async function subscribeToMicrophone() {
  const streams = [];

  class AudioStream extends EventEmitter {
    isStreaming = false;

    async start() {
      streams.push(this);
      await new Promise((resolve, reject) => {
        this.finishStart = resolve;
        this.failStart = reject;
      });
      this.isStreaming = true;
    }

    stop() {
      this.isStreaming = false;
    }

    release() {}
  }

  const subscribe = createMicrophoneSource({ AudioStream });
  const handler = jest.fn();
  const unsubscribe = subscribe(handler);
  await flushPromises();
  return { handler, streams, subscribe, unsubscribe };
}

it('delivers samples at the rate that the phone reports', async () => {
  const { handler, streams } = await subscribeToMicrophone();

  streams[0].emit('audioStreamBuffer', BUFFER);

  expect(handler).toHaveBeenCalledWith({ samples: Int16Array.of(1, -2), sampleRateHz: 48_000 });
});

it('stops a stream that finishes starting after its subscriber has left', async () => {
  const { streams, unsubscribe } = await subscribeToMicrophone();

  unsubscribe();
  streams[0].finishStart();
  await flushPromises();

  expect(streams[0].isStreaming).toBe(false);
});

it('starts no second stream while the first is starting', async () => {
  const { handler, streams, subscribe, unsubscribe } = await subscribeToMicrophone();

  unsubscribe();
  subscribe(handler);
  await flushPromises();

  expect(streams).toHaveLength(1);
});

it('keeps buffers of an earlier stream from a new subscriber', async () => {
  const { handler, streams, subscribe, unsubscribe } = await subscribeToMicrophone();
  unsubscribe();
  subscribe(handler);

  streams[0].emit('audioStreamBuffer', BUFFER);

  expect(handler).not.toHaveBeenCalled();
});

it('replaces a failed stream at the next subscription', async () => {
  const { handler, streams, subscribe, unsubscribe } = await subscribeToMicrophone();
  streams[0].failStart(new Error('Microphone busy'));

  unsubscribe();
  subscribe(handler);
  await flushPromises();
  streams[1].emit('audioStreamBuffer', BUFFER);

  expect(handler).toHaveBeenCalledTimes(1);
});
