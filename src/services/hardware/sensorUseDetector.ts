import { SECOND_MS } from '../../constants/time';
import type { HardwareSensor, SensorClients } from '../../ports/hardwareUseSource';

/** One use can open several cameras, switch between them, or restart its recording. */
export const MERGE_GAP_MS = 3 * SECOND_MS;

/** The longest delay between Lapwing's request for the microphone and its recording session. */
const OWN_RECORDING_TIMEOUT_MS = 5 * SECOND_MS;

/** Android can report a camera as busy after a short capture has already finished. */
const OWN_CAPTURE_MARGIN_MS = SECOND_MS;

export interface SensorUseDetector {
  /** Makes the next new recording session Lapwing's own. */
  registerOwnRecording(timeMs: number): void;
  /** Until `endOwnCapture`, each camera that becomes busy is Lapwing's own. */
  beginOwnCapture(): void;
  endOwnCapture(timeMs: number): void;
  /** Returns whether another app began a use. */
  processClients(clients: SensorClients): boolean;
}

interface SensorState {
  isOwnByClientId: Map<string, boolean>;
  /** When a client of another app last appeared or disappeared. */
  changedAtMs: number;
}

/** Turns the anonymous client lists that Android reports into the starts of other apps' uses. */
export function createSensorUseDetector(): SensorUseDetector {
  const states: Record<HardwareSensor, SensorState> = {
    camera: { isOwnByClientId: new Map(), changedAtMs: -Infinity },
    microphone: { isOwnByClientId: new Map(), changedAtMs: -Infinity },
  };
  let ownRecordingTimesMs: number[] = [];
  let isOwnCaptureRunning = false;
  let ownCaptureEndMs = -Infinity;

  function dropExpiredRecordings(timeMs: number): void {
    ownRecordingTimesMs = ownRecordingTimesMs.filter((requestTimeMs) =>
      isWithinDuration(requestTimeMs, timeMs, OWN_RECORDING_TIMEOUT_MS),
    );
  }

  /** Returns whether a new client is Lapwing's. A registered recording explains only one. */
  function claimClient(sensor: HardwareSensor, timeMs: number): boolean {
    if (sensor === 'camera') {
      return (
        isOwnCaptureRunning || isWithinDuration(ownCaptureEndMs, timeMs, OWN_CAPTURE_MARGIN_MS)
      );
    }
    dropExpiredRecordings(timeMs);
    return ownRecordingTimesMs.shift() !== undefined;
  }

  function processClients({ sensor, clientIds, timeMs }: SensorClients): boolean {
    const state = states[sensor];
    const isContinuation = isWithinDuration(state.changedAtMs, timeMs, MERGE_GAP_MS);
    let hasOtherAppStarted = false;

    for (const [clientId, isOwn] of state.isOwnByClientId) {
      if (!clientIds.includes(clientId)) {
        state.isOwnByClientId.delete(clientId);
        if (!isOwn) {
          state.changedAtMs = timeMs;
        }
      }
    }
    for (const clientId of clientIds) {
      if (!state.isOwnByClientId.has(clientId)) {
        const isOwn = claimClient(sensor, timeMs);
        state.isOwnByClientId.set(clientId, isOwn);
        if (!isOwn) {
          state.changedAtMs = timeMs;
          hasOtherAppStarted = true;
        }
      }
    }
    return hasOtherAppStarted && !isContinuation;
  }

  return {
    registerOwnRecording: (timeMs) => {
      dropExpiredRecordings(timeMs);
      ownRecordingTimesMs.push(timeMs);
    },
    beginOwnCapture: () => {
      isOwnCaptureRunning = true;
    },
    endOwnCapture: (timeMs) => {
      isOwnCaptureRunning = false;
      ownCaptureEndMs = timeMs;
    },
    processClients,
  };
}

/** The distance is absolute, because the owner can set the wall clock back. */
function isWithinDuration(firstTimeMs: number, secondTimeMs: number, durationMs: number): boolean {
  return Math.abs(secondTimeMs - firstTimeMs) < durationMs;
}
