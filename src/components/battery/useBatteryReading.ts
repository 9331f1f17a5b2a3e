import { useEffect } from 'react';

import { SECOND_MS } from '../../constants/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePorts } from '../../hooks/usePorts';
import type { BatteryReading } from '../../ports/batterySource';
import { selectBatteryReading } from '../../store/battery/batterySlice';
import { sampleBattery } from '../../store/battery/batteryThunks';
import { scheduleRepeatingTask } from '../../utils/scheduleRepeatingTask';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the latest reading, which is refreshed while the screen is visible. */
export function useBatteryReading(): BatteryReading | null {
  const dispatch = useAppDispatch();
  const { scheduler } = usePorts();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    function refreshReading(): void {
      void dispatch(sampleBattery());
    }

    if (isVisible) {
      refreshReading();
      return scheduleRepeatingTask(scheduler, REFRESH_INTERVAL_MS, refreshReading);
    }
  }, [dispatch, isVisible, scheduler]);

  return useAppSelector(selectBatteryReading);
}
