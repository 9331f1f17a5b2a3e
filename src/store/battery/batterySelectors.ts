import { createSelector } from '@reduxjs/toolkit';

import { selectBatteryHistory, selectRatedCapacityMah } from './batterySlice';
import type { PermissionKind } from '../../ports/permissions';
import { getBaselineRate } from '../../services/battery/abnormalDrain';
import { estimateHealth } from '../../services/battery/batteryHealth';
import { isFrequentState } from '../../services/battery/drainIntervals';
import { selectEvents } from '../events/eventsSlice';

export const selectBatteryHealth = createSelector(
  [selectBatteryHistory, selectRatedCapacityMah],
  ({ capacity }, ratedCapacityMah) => estimateHealth(capacity, ratedCapacityMah),
);

export const selectBaselineRate = createSelector([selectBatteryHistory], ({ samples }) =>
  getBaselineRate(samples),
);

export const selectBatteryEvents = createSelector([selectEvents], (events) =>
  events.filter(({ type }) => type === 'battery'),
);

/** Sampling needs no permission, so one is listed only where the history shows that it would help. */
export const selectBatteryPermissionKinds = createSelector(
  [selectBatteryHistory],
  ({ samples }): PermissionKind[] => {
    const kinds: PermissionKind[] = ['notifications'];
    if (isFrequentState(samples, 'gap')) {
      kinds.push('batteryExemption');
    }
    if (isFrequentState(samples, 'screenUnknown')) {
      kinds.push('usageAccess');
    }
    return kinds;
  },
);
