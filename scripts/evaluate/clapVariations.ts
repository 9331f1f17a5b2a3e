import { WaveFile } from 'wavefile';

const COMB_DELAYS_MS = [7.1, 9.7, 12.7, 16.3, 19.9, 23.3, 29.3, 37.1];
const REVERBERATION_TIME_MS = 800;
const COMB_GAIN = 0.2;

export interface Recording {
  samples: Int16Array;
  sampleRateHz: number;
}

/** Keeps each onset at the same fraction of the duration, to within a frame. */
type Variation = (recording: Recording) => Recording;

function toPcm(values: Float64Array): Int16Array {
  return new Int16Array(
    values.map((value) => Math.max(-32768, Math.min(32767, Math.round(value)))),
  );
}

function mapSamples(recording: Recording, transform: (value: number) => number): Recording {
  return { ...recording, samples: toPcm(new Float64Array(recording.samples).map(transform)) };
}

function resampleRecording(recording: Recording, sampleRateHz: number): Recording {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, recording.sampleRateHz, '16', recording.samples);
  waveFile.toSampleRate(sampleRateHz, { method: 'cubic', LPF: false });
  return { sampleRateHz, samples: toPcm(waveFile.getSamples()) };
}

function changeSpeed(recording: Recording, speedRatio: number): Recording {
  return { ...recording, sampleRateHz: recording.sampleRateHz * speedRatio };
}

/** Parallel feedback combs, whose echo has about the energy of the direct sound. */
function addReverberation({ samples, sampleRateHz }: Recording): Recording {
  const output = new Float64Array(samples);
  for (const delayMs of COMB_DELAYS_MS) {
    const delayLength = Math.round((delayMs * sampleRateHz) / 1000);
    const feedback = -(10 ** ((-3 * delayMs) / REVERBERATION_TIME_MS));
    const echo = new Float64Array(samples.length);
    for (let index = delayLength; index < samples.length; index += 1) {
      echo[index] = feedback * (samples[index - delayLength]! + echo[index - delayLength]!);
      output[index]! += COMB_GAIN * echo[index]!;
    }
  }
  return { sampleRateHz, samples: toPcm(output) };
}

export const VARIATIONS: Record<string, Variation> = {
  '44.1 kHz': (recording) => resampleRecording(recording, 44100),
  '48 kHz': (recording) => resampleRecording(recording, 48000),
  '5 ms earlier': ({ samples, sampleRateHz }) => ({
    sampleRateHz,
    samples: samples.subarray(0.005 * sampleRateHz),
  }),
  '0.8x speed': (recording) => changeSpeed(recording, 0.8),
  '1.2x speed': (recording) => changeSpeed(recording, 1.2),
  reverberation: addReverberation,
  '+24 dB, clipped': (recording) => mapSamples(recording, (value) => value * 16),
  'DC offset': (recording) => mapSamples(recording, (value) => value + 2000),
};
