import { createSensorUseDetector } from '../../../src/services/hardware/sensorUseDetector';

/** `clientIdsByTime` maps a time in ms to the client ids, one character each. */
function countUses(detector, sensor, clientIdsByTime) {
  return Object.entries(clientIdsByTime).filter(([timeMs, clientIds]) =>
    detector.processClients({ sensor, clientIds: [...clientIds], timeMs: Number(timeMs) }),
  ).length;
}

it.each([
  [1, 'one use of several camera ids', { 0: 'a', 5: 'ab', 9000: '' }],
  [1, 'a switch to the front camera', { 0: 'a', 9000: '', 9400: 'b' }],
  [1, 'a repeated report', { 0: 'a', 9000: 'a' }],
  [2, 'two uses 3 s apart', { 0: 'a', 1000: '', 4000: 'a' }],
  [2, 'a second client that joins later', { 0: 'a', 9000: 'ab' }],
  [0, 'an idle sensor', { 0: '' }],
])('counts %i for %s', (expectedCount, _scenario, clientIdsByTime) => {
  expect(countUses(createSensorUseDetector(), 'camera', clientIdsByTime)).toBe(expectedCount);
});

it.each([
  [0, 'its session', { 200: 'a' }],
  [1, 'two sessions at once', { 200: 'ab' }],
  [1, 'another session just after it', { 200: 'a', 400: 'ab' }],
  [1, 'a later session, when its own never opened', { 5000: 'a' }],
])(
  'after Lapwing requests the microphone, counts %i for %s',
  (expectedCount, _scenario, clientIdsByTime) => {
    const detector = createSensorUseDetector();
    detector.registerOwnRecording(0);

    expect(countUses(detector, 'microphone', clientIdsByTime)).toBe(expectedCount);
  },
);

it('ignores a camera report that arrives just after a selfie', () => {
  const detector = createSensorUseDetector();
  detector.beginOwnCapture();
  detector.endOwnCapture(1000);

  expect(countUses(detector, 'camera', { 1200: 'a' })).toBe(0);
});

it('counts a microphone use during a selfie', () => {
  const detector = createSensorUseDetector();
  detector.beginOwnCapture();

  expect(countUses(detector, 'microphone', { 0: 'a' })).toBe(1);
});
