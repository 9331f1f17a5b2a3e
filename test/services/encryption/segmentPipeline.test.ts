import { setImmediate } from 'node:timers/promises';

import {
  createMemorySink,
  createMemorySource,
} from '../../../src/services/encryption/memoryStreams';
import {
  createSegmentReader,
  pipeSegments,
} from '../../../src/services/encryption/segmentPipeline';

const SEGMENT_LENGTH = 100;

/** Pipes segments through a source and a sink whose calls take one turn of the event loop. */
async function pipeSlowly(options = {}) {
  const activeCalls = [];
  const observedCalls = [];
  const delayCalls = (name, method) => async (argument) => {
    activeCalls.push(name);
    observedCalls.push([...activeCalls].sort().join());
    await setImmediate();
    activeCalls.splice(activeCalls.indexOf(name), 1);
    return method(argument);
  };
  const { readBytes } = createMemorySource(new Uint8Array(10 * SEGMENT_LENGTH));
  await pipeSegments(
    createSegmentReader({ readBytes: delayCalls('read', readBytes) }, SEGMENT_LENGTH),
    async ({ bytes }) => ({ bytes }),
    { writeBytes: delayCalls('write', createMemorySink().writeBytes) },
    options,
  );
  return { activeCalls, observedCalls };
}

describe('pipeSegments', () => {
  it('reads during a write', async () => {
    const { observedCalls } = await pipeSlowly();

    expect(observedCalls).toContain('read,write');
  });

  it.each(['read', 'write'])('runs one %s at a time', async (name) => {
    const { observedCalls } = await pipeSlowly();

    expect(observedCalls).not.toContainEqual(expect.stringContaining(`${name},${name}`));
  });

  it('leaves no call running when it stops early', async () => {
    const { activeCalls } = await pipeSlowly({ maxSizeBytes: 3 * SEGMENT_LENGTH });

    expect(activeCalls).toEqual([]);
  });
});
