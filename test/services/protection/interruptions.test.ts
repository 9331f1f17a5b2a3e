import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  getDowntime,
  updateOpenInterruptions,
  type Heartbeat,
} from '../../../src/services/protection/interruptions';

const HEARTBEAT: Heartbeat = {
  recordedAt: { wallTimeMs: 10 * HOUR_MS, bootCount: 1, elapsedMs: HOUR_MS },
  featureIds: ['clap'],
};
const SAME_BOOT = { wallTimeMs: 14 * HOUR_MS, bootCount: 1, elapsedMs: 5 * HOUR_MS };
const NEXT_BOOT = { wallTimeMs: 14 * HOUR_MS, bootCount: 2, elapsedMs: 2 * HOUR_MS };

describe('getDowntime', () => {
  it('uses the first exit after the heartbeat', () => {
    const downtime = getDowntime(
      HEARTBEAT,
      [
        { reason: 'crashed', exitedAtMs: 13 * HOUR_MS },
        { reason: 'stoppedByUser', exitedAtMs: 11 * HOUR_MS },
        { reason: 'updated', exitedAtMs: 9 * HOUR_MS },
      ],
      SAME_BOOT,
    );

    expect(downtime).toMatchObject({ cause: 'stoppedByUser', startMs: 11 * HOUR_MS });
  });

  it.each([
    ['stoppedByUser', 11, 'stoppedByUser'],
    ['stoppedBySystem', 11, 'deviceRestarted'],
    ['crashed', 13, 'deviceRestarted'],
  ] as const)('with a boot at hour 12, reports %s at hour %i as %s', (reason, hour, expected) => {
    const exits = [{ reason, exitedAtMs: hour * HOUR_MS }];

    expect(getDowntime(HEARTBEAT, exits, NEXT_BOOT).cause).toBe(expected);
  });

  it('counts the time since boot when a reboot resets the wall clock', () => {
    const now = { wallTimeMs: HOUR_MS, bootCount: 2, elapsedMs: 5 * MINUTE_MS };

    const { startMs, endMs } = getDowntime(HEARTBEAT, [], now);

    expect(endMs - startMs).toBe(5 * MINUTE_MS);
  });
});

describe('updateOpenInterruptions', () => {
  it('keeps every feature that the cause has stopped', () => {
    const [interruption] = updateOpenInterruptions(
      [{ cause: 'alarmsMuted', featureIds: ['clap'], startedAt: HEARTBEAT.recordedAt }],
      [{ cause: 'alarmsMuted', stoppedIds: ['motion'], limitedIds: [] }],
      SAME_BOOT,
    );

    expect(interruption.featureIds).toEqual(['clap', 'motion']);
  });
});
