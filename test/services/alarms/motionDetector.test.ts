import { createMotionDetector } from '../../../src/services/alarms/motionDetector';

function createSample(timeMs, x = 0) {
  return { timeMs, x, y: 0, z: 9.81 };
}

function createDetector(options = {}) {
  return createMotionDetector({
    sensitivity: 'med',
    restingSamples: [createSample(0)],
    ...options,
  });
}

/** `segments` are `[durationMs, change in m/s²]`. */
function createSamples(segments, intervalMs = 20) {
  return segments
    .flatMap(([durationMs, change]) => Array(durationMs / intervalMs).fill(change))
    .map((change, index) => createSample(1000 + index * intervalMs, change));
}

function hasFired(samples, detector = createDetector()) {
  return samples.some((sample) => detector.processSample(sample));
}

describe.each([50, 100, 200])('at %i Hz', (sampleRateHz) => {
  it('fires on a change of 1.2 m/s² for 400 ms', () => {
    expect(hasFired(createSamples([[400, 1.2]], 1000 / sampleRateHz))).toBe(true);
  });

  it('ignores a bump of 280 ms', () => {
    expect(
      hasFired(
        createSamples(
          [
            [280, 8],
            [1000, 0],
          ],
          1000 / sampleRateHz,
        ),
      ),
    ).toBe(false);
  });
});

it.each([
  ['low', 1.6, true],
  ['low', 1.5, false],
  ['med', 1.1, true],
  ['med', 1.0, false],
  ['high', 0.7, true],
  ['high', 0.6, false],
])('at %s sensitivity a change of %d m/s² fires: %s', (sensitivity, change, expected) => {
  expect(hasFired(createSamples([[1000, change]]), createDetector({ sensitivity }))).toBe(expected);
});

it('fires on a rotation that keeps the magnitude', () => {
  const samples = createSamples([[400, 9.81]]).map((sample) => ({ ...sample, z: 0 }));

  expect(hasFired(samples)).toBe(true);
});

it('fires on steps that swing through the resting vector', () => {
  expect(
    hasFired(
      createSamples([
        [200, 3],
        [60, 0],
        [200, -3],
        [60, 0],
      ]),
    ),
  ).toBe(true);
});

it('does not add up separate bumps', () => {
  const bumps = Array(20)
    .fill([
      [100, 3],
      [400, 0],
    ])
    .flat();

  expect(hasFired(createSamples(bumps))).toBe(false);
});

it('does not count a gap in the samples as motion', () => {
  expect(hasFired([createSample(1000, 3), createSample(6000, 3)])).toBe(false);
});

it('stops reporting motion when the phone is back at rest', () => {
  const detector = createDetector();

  const results = createSamples([
    [5000, 3],
    [40, 0],
  ]).map((sample) => detector.processSample(sample));

  expect(results.at(-1)).toBe(false);
});

it('excludes a bump in the countdown from the resting vector', () => {
  const restingSamples = createSamples([
    [200, 9],
    [800, 0],
  ]);

  expect(hasFired(createSamples([[1000, 0]]), createDetector({ restingSamples }))).toBe(false);
});

it.each([
  [5, false],
  [7, true],
])('without restingSamples, a step from 5 to %d m/s² fires: %s', (change, expected) => {
  const samples = createSamples([
    [100, 5],
    [400, change],
  ]);

  expect(hasFired(samples, createDetector({ restingSamples: [] }))).toBe(expected);
});

it('reports the last change relative to the threshold', () => {
  const detector = createDetector({ sensitivity: 'low' });

  detector.processSample(createSample(1000, 0.75));

  expect(detector.getLevelRatio()).toBe(0.5);
});
