import { readFileSync } from 'node:fs';
import path from 'node:path';

import { appendDot, appendSegment, getDotCenter } from '../../../src/services/appLock/pattern';
import {
  readPatternRecord,
  verifyPattern,
  writePatternRecord,
} from '../../../src/services/appLock/patternRecord';
import { createTestDevice } from '../../support/startApp';

describe('appendDot', () => {
  it.each([
    ['starts a pattern', [], 4, [4]],
    ['ignores a used dot', [0, 1], 0, [0, 1]],
    ['adds the dot between two in a row', [0], 2, [0, 1, 2]],
    ['adds the dot between two on a diagonal', [8], 0, [8, 4, 0]],
    ['passes over a used dot', [1, 0], 2, [1, 0, 2]],
    ['passes between two dots', [0], 5, [0, 5]],
  ])('%s', (_title, pattern, dotIndex, expectedPattern) => {
    expect(appendDot(pattern, dotIndex)).toEqual(expectedPattern);
  });
});

describe('appendSegment', () => {
  it('adds every dot that a fast swipe crossed, in order', () => {
    expect(appendSegment([], { x: 3.4, y: 2.6 }, { x: -1, y: 2.4 })).toEqual([8, 7, 6]);
  });

  it('adds no dot before the finger reaches it', () => {
    expect(appendSegment([0], getDotCenter(0), { x: 1.1, y: 0.5 })).toEqual([0]);
  });
});

describe('a pattern record', () => {
  it('is refused for three dots', async () => {
    await expect(writePatternRecord(createTestDevice(), [0, 1, 2])).rejects.toThrow(
      'pattern length 3',
    );
  });

  it('has its own hash even for an equal pattern', async () => {
    const device = createTestDevice();

    await writePatternRecord(device, [0, 1, 4, 8]);
    await writePatternRecord(device, [0, 1, 4, 8]);

    const hashes = [...device.keystore.entries.values()].map((text) => JSON.parse(text).hash);
    expect(new Set(hashes).size).toBe(2);
  });

  it('still verifies in the released format', async () => {
    const ports = createTestDevice();
    const fixturePath = path.join(__dirname, '../../fixtures/patternRecordV1.json');
    ports.keystore.entries.set('pattern.released', readFileSync(fixturePath, 'utf8'));

    const record = await readPatternRecord(ports, 'released');

    expect(await verifyPattern(ports, record, [0, 1, 4, 8])).toBe(true);
  });
});
