import { useEffect, useReducer } from 'react';

import { useAppSelector } from './useAppStore';
import { usePorts } from './usePorts';
import { getSenderLockoutMs } from '../services/sms/senderLockout';
import { selectContactFailures } from '../store/sms/smsSelectors';

/** Returns how long a trusted contact is still ignored, and renders again when that time ends. */
export function useSenderLockoutMs(contactId: string): number {
  const { clock, scheduler } = usePorts();
  const failures = useAppSelector((state) => selectContactFailures(state, contactId));
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const lockoutMs = getSenderLockoutMs(failures, clock);
  // One task, because a countdown in seconds would keep the CPU awake for the whole hour.
  useEffect(() => {
    if (lockoutMs > 0) {
      return scheduler.scheduleTask(lockoutMs, requestRender);
    }
  }, [lockoutMs, scheduler]);
  return lockoutMs;
}
