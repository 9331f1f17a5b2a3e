import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { ProximityReading } from '../../ports/sensorSource';
import type { Subscribe } from '../../ports/subscription';
import { logFailure } from '../common/logFailure';
import { shareSubscription } from '../common/shareSubscription';

type ProximityDevice = Pick<
  IosDevice,
  'addListener' | 'getElapsedMs' | 'startProximityMonitoring' | 'stopProximityMonitoring'
>;

export function createProximitySubscription(device: ProximityDevice): Subscribe<ProximityReading> {
  const onState = shareSubscription<boolean>((emit) => {
    const subscription = device.addListener('onProximityChange', ({ isNear }) => emit(isNear));
    return () => {
      subscription.remove();
      device
        .stopProximityMonitoring()
        .catch((error) => logFailure('stopProximityMonitoring', error));
    };
  });

  return (handler) => {
    let wasNear: boolean | null = null;
    const unsubscribe = onState((isNear) => {
      if (isNear !== wasNear) {
        wasNear = isNear;
        handler({ timeMs: device.getElapsedMs(), isNear });
      }
    });
    // Called for every subscriber, because it also reports the current state.
    device
      .startProximityMonitoring()
      .catch((error) => logFailure('startProximityMonitoring', error));
    return unsubscribe;
  };
}
