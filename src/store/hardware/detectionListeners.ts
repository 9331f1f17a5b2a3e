import { selectIsMonitorEnabled } from './hardwareSlice';
import { recordSensorUse, type DetectedUse } from './sensorUseThunks';
import { SECOND_MS } from '../../constants/time';
import type { HardwareUseSource } from '../../ports/hardwareUseSource';
import type { Unsubscribe } from '../../ports/subscription';
import { EVIDENCE_WINDOW_MS } from '../../services/hardware/attribution';
import { createSensorUseDetector } from '../../services/hardware/sensorUseDetector';
import { logError } from '../../utils/logError';
import { selectIsCaptureRunning } from '../intruders/intruderSelectors';
import type { ListenerContext } from '../types';

/** Android reports the sensors that are already open within this time of the subscription. */
const INITIAL_REPORT_WINDOW_MS = 2 * SECOND_MS;

function scheduleAttribution(
  { dispatch, ports }: ListenerContext,
  use: Omit<DetectedUse, 'isDuringCall'>,
): void {
  let isDuringCall = false;
  // The call state is polled while it has a subscriber, so it is read only around a use.
  const unsubscribe = ports.telephony?.onCallStateChange((isInCall) => {
    isDuringCall ||= isInCall;
  });
  ports.scheduler.scheduleTask(EVIDENCE_WINDOW_MS, () => {
    unsubscribe?.();
    dispatch(recordSensorUse({ ...use, isDuringCall })).catch(logError);
  });
}

function startDetection(context: ListenerContext, source: HardwareUseSource): Unsubscribe {
  const { getState, ports, startListening } = context;
  const detector = createSensorUseDetector();
  const startedAtMs = ports.clock.getWallTimeMs();

  const subscriptions = [
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsCaptureRunning(state) !== selectIsCaptureRunning(previousState),
      effect: () => {
        if (selectIsCaptureRunning(getState())) {
          detector.beginOwnCapture();
        } else {
          detector.endOwnCapture(ports.clock.getWallTimeMs());
        }
      },
    }),
    ports.sensorSource.onRecordingChange((isRecording) => {
      if (isRecording) {
        detector.registerOwnRecording(ports.clock.getWallTimeMs());
      }
    }),
    source.onClientsChange((clients) => {
      if (detector.processClients(clients)) {
        scheduleAttribution(context, {
          sensor: clients.sensor,
          occurredAtMs: clients.timeMs,
          wasInProgress: Math.abs(clients.timeMs - startedAtMs) < INITIAL_REPORT_WINDOW_MS,
        });
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function startDetectionListeners(context: ListenerContext, source: HardwareUseSource): void {
  context.runWhile(selectIsMonitorEnabled, () => startDetection(context, source));
}
