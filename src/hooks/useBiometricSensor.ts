import { useEffect, useState } from 'react';

import { usePorts } from './usePorts';
import type { BiometricKind } from '../ports/biometrics';
import type { IconName } from '../theme/icons';
import { logError } from '../utils/logError';

interface BiometricSensor {
  icon: IconName;
  /** The sensor's group of strings under `credential` and under `onboarding`. */
  textKey: 'biometric' | 'face';
}

const SENSORS: Record<BiometricKind, BiometricSensor> = {
  face: { icon: 'scan-outline', textKey: 'face' },
  fingerprint: { icon: 'finger-print', textKey: 'biometric' },
};

export function useBiometricSensor(): BiometricSensor {
  const { biometrics } = usePorts();
  const [kind, setKind] = useState<BiometricKind>('fingerprint');
  useEffect(() => {
    biometrics.getKind().then(setKind, logError);
  }, [biometrics]);
  return SENSORS[kind];
}
