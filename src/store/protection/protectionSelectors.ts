import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { selectBatterySettingFaults } from './faultSelectors';
import { checkFeature } from './featureChecks';
import { selectProtectionData } from './protectionSlice';
import {
  FEATURE_IDS,
  getFeatureState,
  listProblems,
  type FeatureId,
  type FeatureStatus,
} from '../../services/protection/featureStatus';
import { selectEvents } from '../events/eventsSlice';
import type { RootState } from '../types';

export interface ProtectionSummary {
  /** The worst state among the features that are on; `off` when none is. */
  state: FeatureStatus['state'] | 'off';
  /** The features in that state. */
  featureIds: FeatureId[];
}

interface CheckedFeature extends FeatureStatus {
  needsProcess: boolean;
  isLoading: boolean;
}

const STATES_BY_SEVERITY = ['stopped', 'limited', 'waiting', 'working'] as const;

function checkFeatures(state: RootState): CheckedFeature[] {
  return FEATURE_IDS.flatMap((featureId) => {
    const result = checkFeature(state, featureId);
    if (result === null) {
      return [];
    }
    const { needsProcess, isWaiting = false, isLoading = false } = result;
    const faults = [...result.faults, ...(needsProcess ? selectBatterySettingFaults(state) : [])];
    return {
      featureId,
      faults,
      state: getFeatureState(faults, isWaiting),
      needsProcess,
      isLoading,
    };
  });
}

/** Returns the features that are on. The array keeps its identity while no status changes. */
export const selectFeatureStatuses = lruMemoize(checkFeatures, { resultEqualityCheck: isEqual });

export const selectProblems = createSelector([selectFeatureStatuses], listProblems);

/** Leaves out a busy microphone: every call takes it, and listening resumes by itself. */
export const selectOutages = createSelector([selectProblems], (problems) =>
  problems.filter(({ cause, stoppedIds }) => stoppedIds.length > 0 && cause !== 'microphoneBusy'),
);

function selectStartedFeatureIds(state: RootState): FeatureId[] {
  return selectProtectionData(state).startedFeatureIds;
}

/** Returns `startedFeatureIds` with the features that run now, and without those turned off. */
export const selectNextStartedFeatureIds = createSelector(
  [selectFeatureStatuses, selectStartedFeatureIds],
  (statuses, startedIds) =>
    statuses
      .filter(
        ({ featureId, state }) =>
          state === 'working' || state === 'limited' || startedIds.includes(featureId),
      )
      .map(({ featureId }) => featureId),
);

/** Leaves out a feature that is still being set up. */
export const selectInterruptingOutages = createSelector(
  [selectOutages, selectStartedFeatureIds],
  (outages, startedIds) =>
    outages
      .map((outage) => ({
        ...outage,
        stoppedIds: outage.stoppedIds.filter((id) => startedIds.includes(id)),
      }))
      .filter(({ stoppedIds }) => stoppedIds.length > 0),
);

export const selectLoadingFeatureIds = createSelector([selectFeatureStatuses], (statuses) =>
  statuses.filter(({ isLoading }) => isLoading).map(({ featureId }) => featureId),
);

/** Returns the features that the end of the process would interrupt. */
export const selectProcessFeatureIds = createSelector(
  [selectFeatureStatuses, selectOutages],
  (statuses, outages) =>
    statuses
      .filter(({ needsProcess }) => needsProcess)
      .map(({ featureId }) => featureId)
      .filter((featureId) => !outages.some(({ stoppedIds }) => stoppedIds.includes(featureId))),
);

export const selectProtectionSummary = createSelector(
  [selectFeatureStatuses],
  (statuses): ProtectionSummary => {
    const states = statuses.map(({ state }) => state);
    const worstState = STATES_BY_SEVERITY.find((state) => states.includes(state)) ?? 'off';
    return {
      state: worstState,
      featureIds: statuses
        .filter(({ state }) => state === worstState)
        .map(({ featureId }) => featureId),
    };
  },
);

export const selectInterruptionEvents = createSelector([selectEvents], (events) =>
  events.flatMap(({ id, detail }) =>
    detail.kind === 'protectionInterrupted' ? { id, interruption: detail } : [],
  ),
);
