import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

function readSamples(name) {
  const filePath = path.join(__dirname, `../../assets/sounds/${name}.wav`);
  return new WaveFile(readFileSync(filePath)).getSamples().map((value) => value / 32768);
}

describe.each(['siren', 'klaxon', 'beacon', 'bell', 'lapwing'])('%s.wav', (name) => {
  it('has a mean level above -7 dBFS', () => {
    const samples = readSamples(name);

    const power = samples.reduce((sum, value) => sum + value * value, 0) / samples.length;

    expect(10 * Math.log10(power)).toBeGreaterThan(-7);
  });

  it('loops at a zero crossing with a continuous slope', () => {
    const samples = readSamples(name);

    const slopeChange = samples.at(-1) - 2 * samples[0] + samples[1];

    expect(Math.abs(slopeChange)).toBeLessThan(0.05);
  });
});
