import { createClapDetector } from '../../../src/services/alarms/clapDetector';
import { createAmbientAudio, createAudio, createClapAudio } from '../../fakes/sensorSignals';

const sampleRateHz = 16000;
const TRIPLE_CLAP = createClapAudio({ clapCount: 3, sampleRateHz });
const EVEN_ONSETS_MS = [1500, 1900, 2300];

function createDetector(options = {}) {
  return createClapDetector({ sensitivity: 'med', sampleRateHz, ...options });
}

function createBursts(onsetsMs, shape = {}) {
  return onsetsMs.map((onsetMs) => ({ onsetMs, ...shape }));
}

function mixBursts(bursts, options = {}) {
  const durationMs = Math.max(...bursts.map(({ onsetMs }) => onsetMs)) + 1200;
  return createAudio({ durationMs, sampleRateHz, bursts, ...options });
}

/** The amplitude at which the first frame of a clap is `levelDb` above the default ambient. */
function getClapAmplitude(levelDb) {
  return 41 * 10 ** (levelDb / 20);
}

function findFiringTimesMs(samples, chunkLength = 1600) {
  const detector = createDetector();
  const timesMs = [];
  for (let index = 0; index < samples.length; index += chunkLength) {
    if (detector.processSamples(samples.subarray(index, index + chunkLength))) {
      timesMs.push(((index + chunkLength) / sampleRateHz) * 1000);
    }
  }
  return timesMs;
}

describe('the sequence', () => {
  it.each([
    [1, 0],
    [2, 0],
    [3, 1],
    [4, 1],
    [7, 1],
  ])('of %i claps fires %i times', (clapCount, expectedCount) => {
    expect(findFiringTimesMs(createClapAudio({ clapCount, sampleRateHz }))).toHaveLength(
      expectedCount,
    );
  });

  it('fires within 1.2 s of the last clap', () => {
    const [firingTimeMs] = findFiringTimesMs(
      mixBursts(createBursts(EVEN_ONSETS_MS), { durationMs: 5000 }),
    );

    expect(firingTimeMs - 2300).toBeLessThanOrEqual(1200);
  });

  it.each([
    ['fast', [1000, 1140, 1280]],
    ['slow', [1000, 1950, 2900]],
    ['uneven', [1000, 1300, 1950]],
    ['followed by one out of rhythm', [1000, 1500, 2000, 2150]],
    ['2 s after a double clap', [700, 1000, 3000, 3300, 3600]],
  ])('fires on three claps that are %s', (_, onsetsMs) => {
    expect(createDetector().processSamples(mixBursts(createBursts(onsetsMs)))).toBe(true);
  });

  it.each([
    ['span more than 2 s', [1000, 2050, 3100]],
    ['are faster than hands', [1000, 1110, 1220]],
    ['have no rhythm', [1000, 1200, 2400]],
  ])('ignores three impacts that %s', (_, onsetsMs) => {
    expect(createDetector().processSamples(mixBursts(createBursts(onsetsMs)))).toBe(false);
  });

  it('ignores impacts whose levels differ by 20 dB', () => {
    const audio = mixBursts([...createBursts([1000, 1800]), { onsetMs: 1400, amplitude: 800 }]);

    expect(createDetector().processSamples(audio)).toBe(false);
  });

  it.each([
    ['before', 800],
    ['between', 1700],
    ['after', 2700],
  ])('ignores impacts with an equally loud knock %s them', (_, onsetMs) => {
    const audio = mixBursts([...createBursts(EVEN_ONSETS_MS), { onsetMs, frequencyHz: 200 }]);

    expect(createDetector().processSamples(audio)).toBe(false);
  });

  it('fires over quieter background sounds', () => {
    const syllables = createBursts([900, 1650, 2600], {
      amplitude: 600,
      attackMs: 40,
      sustainMs: 120,
      frequencyHz: 300,
    });

    expect(
      createDetector().processSamples(mixBursts([...createBursts(EVEN_ONSETS_MS), ...syllables])),
    ).toBe(true);
  });
});

describe('a clap', () => {
  it.each([
    ['has an echo of 0.7 s', { decayMs: 100 }],
    ['clips the microphone', { amplitude: 200_000 }],
    ['clips the microphone with its echo too', { amplitude: 150_000, decayMs: 100 }],
    ['lasts 60 ms', { sustainMs: 60, decayMs: 1 }],
  ])('counts when it %s', (_, shape) => {
    expect(createDetector().processSamples(mixBursts(createBursts(EVEN_ONSETS_MS, shape)))).toBe(
      true,
    );
  });

  it.each([
    ['a noise of 120 ms', { sustainMs: 120, decayMs: 1 }],
    ['a noise that swells', { attackMs: 150 }],
    ['a knock', { frequencyHz: 200 }],
    ['a high tick', { frequencyHz: 6000 }],
    ['a beep', { frequencyHz: 2000, sustainMs: 150 }],
  ])('is not %s', (_, shape) => {
    expect(createDetector().processSamples(mixBursts(createBursts(EVEN_ONSETS_MS, shape)))).toBe(
      false,
    );
  });

  it('is not a bright impact with a stronger bass resonance', () => {
    const audio = mixBursts([
      ...createBursts(EVEN_ONSETS_MS, { frequencyHz: 1600, amplitude: 6000 }),
      ...createBursts(EVEN_ONSETS_MS, { frequencyHz: 200 }),
    ]);

    expect(createDetector().processSamples(audio)).toBe(false);
  });

  it('is not a key that strikes again on release', () => {
    const releaseOnsetsMs = EVEN_ONSETS_MS.map((onsetMs) => onsetMs + 60);
    const audio = mixBursts([
      ...createBursts(EVEN_ONSETS_MS),
      ...createBursts(releaseOnsetsMs, { amplitude: 4000 }),
    ]);

    expect(createDetector().processSamples(audio)).toBe(false);
  });

  it.each([
    ['low', 26, true],
    ['low', 22, false],
    ['med', 20, true],
    ['med', 16, false],
    ['high', 14, true],
    ['high', 10, false],
  ])('at %s sensitivity and %i dB above ambient counts: %s', (sensitivity, levelDb, expected) => {
    const audio = mixBursts(createBursts(EVEN_ONSETS_MS, { amplitude: getClapAmplitude(levelDb) }));

    expect(createDetector({ sensitivity }).processSamples(audio)).toBe(expected);
  });
});

describe('the input', () => {
  it.each([8000, 22050, 44100, 48000])('may be sampled at %i Hz', (rateHz) => {
    const audio = createClapAudio({ clapCount: 3, sampleRateHz: rateHz });

    expect(createDetector({ sampleRateHz: rateHz }).processSamples(audio)).toBe(true);
  });

  it.each([0, NaN, 4000])('is refused with a sampleRateHz of %d', (rateHz) => {
    expect(() => createDetector({ sampleRateHz: rateHz })).toThrow(`sampleRateHz ${rateHz}`);
  });

  it.each([1, 159, 161, 4096])('may arrive in chunks of %i samples', (chunkLength) => {
    expect(findFiringTimesMs(TRIPLE_CLAP, chunkLength)).toHaveLength(1);
  });

  it('may have a DC offset', () => {
    expect(createDetector().processSamples(TRIPLE_CLAP.map((value) => value + 5000))).toBe(true);
  });

  it.each([
    ['rises', 3],
    ['falls', 3000],
  ])('is judged against the new ambient level after the gain %s', (_, ambientAmplitude) => {
    const detector = createDetector();
    detector.processSamples(
      createAudio({ durationMs: 2000, sampleRateHz, bursts: [], ambientAmplitude }),
    );

    expect(detector.processSamples(mixBursts(createBursts(EVEN_ONSETS_MS)))).toBe(true);
  });

  it('does not lower the ambient level while it is all zeros', () => {
    const detector = createDetector();
    const faintTaps = createBursts([200, 450, 700], { amplitude: getClapAmplitude(14) });
    detector.processSamples(new Int16Array(3 * sampleRateHz));

    expect(detector.processSamples(mixBursts(faintTaps))).toBe(false);
  });

  it('may hold a second triple clap', () => {
    const detector = createDetector();
    detector.processSamples(TRIPLE_CLAP);

    expect(detector.processSamples(TRIPLE_CLAP)).toBe(true);
  });
});

describe('getLevelRatio', () => {
  it('is 1 for a sound at the threshold', () => {
    const detector = createDetector();

    detector.processSamples(mixBursts([{ onsetMs: 1000, amplitude: getClapAmplitude(18) }]));

    expect(detector.getLevelRatio()).toBeCloseTo(1, 1);
  });

  it.each([
    ['ambient noise', createAmbientAudio(100, sampleRateHz)],
    ['zeros', new Int16Array(1600)],
  ])('returns to about 0 for a chunk of %s', (_, chunk) => {
    const detector = createDetector();
    detector.processSamples(TRIPLE_CLAP);

    detector.processSamples(chunk);

    expect(Math.abs(detector.getLevelRatio())).toBeLessThan(0.1);
  });

  it('is unchanged by a chunk that completes no frame', () => {
    const detector = createDetector();
    detector.processSamples(TRIPLE_CLAP);

    detector.processSamples(new Int16Array(1));

    expect(detector.getLevelRatio()).toBeGreaterThan(1);
  });
});
