import { useEffect, useState } from 'react';

import { useAppSelector } from './useAppStore';
import { usePorts } from './usePorts';
import { selectIsForeground } from '../store/app/appSlice';

/** Returns null until the phone has answered. Checked again on return from its settings. */
export function useIsBiometricEnrolled(): boolean | null {
  const { biometrics } = usePorts();
  const isForeground = useAppSelector(selectIsForeground);
  const [isEnrolled, setIsEnrolled] = useState<boolean | null>(null);
  useEffect(() => {
    biometrics.isEnrolled().then(setIsEnrolled, () => setIsEnrolled(false));
  }, [biometrics, isForeground]);
  return isEnrolled;
}
