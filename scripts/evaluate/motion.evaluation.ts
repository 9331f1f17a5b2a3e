import path from 'node:path';

import { z } from 'zod';

import type { AccelerationSample } from '../../src/ports/sensorSource';
import { createMotionDetector } from '../../src/services/alarms/motionDetector';
import { SENSITIVITIES, type Sensitivity } from '../../src/services/alarms/sensitivity';
import { printRate, type Target } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';

/** The start of each recording stands for the last second of the countdown. */
const RESTING_DURATION_MS = 1000;
const MEDIUM_TARGETS: Record<string, Target> = { moved: { atLeast: 100 }, still: { atMost: 0 } };

const rowSchema = z.object({ file: z.string(), label: z.string(), class: z.string() });
const numberSchema = z.coerce.number();
const sampleSchema = z.object({
  timeMs: numberSchema,
  x: numberSchema,
  y: numberSchema,
  z: numberSchema,
});

function hasMotion(samples: AccelerationSample[], sensitivity: Sensitivity): boolean {
  const restingSamples = samples.filter(({ timeMs }) => timeMs < RESTING_DURATION_MS);
  const detector = createMotionDetector({ sensitivity, restingSamples });
  return samples.slice(restingSamples.length).some((sample) => detector.processSample(sample));
}

export default function evaluateMotionDetector(dataDirectory: string): void {
  const motionDirectory = path.join(dataDirectory, 'motion');
  const recordings = readTable(path.join(motionDirectory, 'index.tsv'), rowSchema).map((row) => ({
    group: row.label === 'carried' ? row.class : row.label,
    samples: readTable(path.join(motionDirectory, row.file), sampleSchema),
  }));
  for (const sensitivity of SENSITIVITIES) {
    for (const group of new Set(recordings.map((recording) => recording.group))) {
      const members = recordings.filter((recording) => recording.group === group);
      const firedCount = members.filter(({ samples }) => hasMotion(samples, sensitivity)).length;
      const target = sensitivity === 'med' ? MEDIUM_TARGETS[group] : undefined;
      printRate(`${sensitivity}: ${group} fired`, firedCount, members.length, target);
    }
  }
}
