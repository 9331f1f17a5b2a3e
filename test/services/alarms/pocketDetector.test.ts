import { createPocketDetector } from '../../../src/services/alarms/pocketDetector';

const FAR_READING = { timeMs: 5000, isNear: false };

/** Feeds samples at 50 Hz from `startMs` up to `endMs` and returns whether any of them fired. */
function feedSamples(detector, startMs, endMs, x = 0) {
  return Array.from({ length: (endMs - startMs) / 20 }, (_, index) =>
    detector.processSample({ timeMs: startMs + index * 20, x, y: 9.81, z: 0 }),
  ).includes(true);
}

function createPocketedDetector({ restingUntilMs = 5000, sensitivity = 'med' } = {}) {
  const detector = createPocketDetector({ sensitivity });
  detector.processProximity({ timeMs: 0, isNear: true });
  feedSamples(detector, 0, restingUntilMs);
  return detector;
}

it('is not in a pocket before the first reading', () => {
  expect(createPocketDetector({ sensitivity: 'med' }).isInPocket()).toBe(false);
});

it.each([true, false])('reports a reading with isNear %s as the pocket state', (isNear) => {
  const detector = createPocketedDetector();

  detector.processProximity({ timeMs: 5000, isNear });

  expect(detector.isInPocket()).toBe(isNear);
});

it.each([
  [5000, true],
  [6000, true],
  [6020, false],
])('after "far" at 5000 ms, motion at %i ms fires: %s', (motionMs, expected) => {
  const detector = createPocketedDetector();
  detector.processProximity(FAR_READING);
  feedSamples(detector, 5000, motionMs);

  expect(feedSamples(detector, motionMs, 12000, 3)).toBe(expected);
});

it.each([
  [4800, true],
  [3900, false],
])('after motion at %i ms, "far" at 5000 ms fires: %s', (motionMs, expected) => {
  const detector = createPocketedDetector({ restingUntilMs: motionMs });
  feedSamples(detector, motionMs, 5000, 3);

  expect(detector.processProximity(FAR_READING)).toBe(expected);
});

it('fires when earlier motion is delivered after the reading', () => {
  const detector = createPocketedDetector({ restingUntilMs: 4900 });
  detector.processProximity(FAR_READING);

  expect(feedSamples(detector, 4900, 4980, 3)).toBe(true);
});

it('fires when the reading is delivered after later motion', () => {
  const detector = createPocketedDetector({ restingUntilMs: 5200 });
  feedSamples(detector, 5200, 6500, 3);

  expect(detector.processProximity(FAR_READING)).toBe(true);
});

it('fires when the sensor is covered again before the motion is delivered', () => {
  const detector = createPocketedDetector();
  detector.processProximity(FAR_READING);
  detector.processProximity({ timeMs: 5080, isNear: true });

  expect(feedSamples(detector, 5000, 5100, 3)).toBe(true);
});

it('fires once for one removal', () => {
  const detector = createPocketedDetector();
  detector.processProximity(FAR_READING);
  feedSamples(detector, 5000, 5100, 3);

  expect(feedSamples(detector, 5100, 5200, 6)).toBe(false);
});

it('ignores motion inside the pocket', () => {
  expect(feedSamples(createPocketedDetector(), 5000, 6000, 5)).toBe(false);
});

it('ignores motion of a phone that was never in a pocket', () => {
  const detector = createPocketDetector({ sensitivity: 'med' });
  feedSamples(detector, 4000, 5000);
  detector.processProximity(FAR_READING);

  expect(feedSamples(detector, 5000, 6000, 5)).toBe(false);
});

it.each([
  ['low', false],
  ['med', true],
])('at %s sensitivity a removal at 1.2 m/s² fires: %s', (sensitivity, expected) => {
  const detector = createPocketedDetector({ sensitivity });
  detector.processProximity(FAR_READING);

  expect(feedSamples(detector, 5000, 5400, 1.2)).toBe(expected);
});
