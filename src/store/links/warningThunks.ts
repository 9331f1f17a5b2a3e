import {
  type LinkBlock,
  linkBlocked,
  linkWarningAnswered,
  linkWarningExpired,
  selectIsHostExempt,
  selectLinkBlocks,
  selectLinkWarning,
} from './linksSlice';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { LinkObservation } from '../../ports/linkSource';
import type { ObservedThreat } from '../../services/links/linkObserver';
import { selectIsForeground } from '../app/appSlice';
import { logEvent } from '../events/eventThunks';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../types';

const PROCEED_DURATION_MS = 10 * MINUTE_MS;
/** The browser shows the page again for a moment before Back reaches it. */
const GO_BACK_DURATION_MS = 2 * SECOND_MS;
const UNSEEN_WARNING_TIMEOUT_MS = 30 * SECOND_MS;

/** When the phone refuses to raise the app, nobody answers the warning, which would block others. */
function hasExpiredWarning(state: RootState, wallTimeMs: number): boolean {
  const warning = selectLinkWarning(state);
  return (
    warning !== null &&
    !selectIsForeground(state) &&
    Math.abs(wallTimeMs - warning.occurredAtMs) >= UNSEEN_WARNING_TIMEOUT_MS
  );
}

/** A link in a message warns once, so that its conversation can be reopened and deleted. */
function isRepeatedWarning(state: RootState, host: string, observation: LinkObservation): boolean {
  if (observation.origin === 'message') {
    return selectLinkBlocks(state).some(({ threat }) => threat.host === host);
  }
  const warning = selectLinkWarning(state);
  return warning?.origin === 'addressBar' && warning.threat.host === host;
}

export function warnAboutLink(
  { threat, path }: ObservedThreat,
  observation: LinkObservation,
): AppThunk {
  return (dispatch, getState, { ports }) => {
    const { origin, packageName, elapsedMs } = observation;
    const occurredAtMs = ports.clock.getWallTimeMs();
    if (hasExpiredWarning(getState(), occurredAtMs)) {
      dispatch(linkWarningExpired());
    }
    const state = getState();
    if (
      selectIsHostExempt(state, threat.host, elapsedMs) ||
      isRepeatedWarning(state, threat.host, observation)
    ) {
      return;
    }
    const id = ports.cryptography.createUuid();
    dispatch(linkBlocked({ id, threat, path, origin, packageName, occurredAtMs }));
    if (selectLinkWarning(state) === null && selectSettings(state).isLinkSoundEnabled) {
      ports.soundPlayer.playSound({ soundId: 'warning' });
    }
    // The decoded host would read as the site that it imitates.
    dispatch(
      logEvent('threatLink', { kind: 'linkBlocked', rule: threat.rule, host: threat.host }, id),
    );
  };
}

function endWarning({ threat }: LinkBlock, exemptionDurationMs: number): AppThunk {
  return (dispatch, _getState, { ports }) => {
    const untilElapsedMs = ports.clock.getMonotonicTime().elapsedMs + exemptionDurationMs;
    dispatch(linkWarningAnswered({ host: threat.host, untilElapsedMs }));
  };
}

/** Leaves the page, or returns to the conversation that holds the link. */
export function rejectLink(warning: LinkBlock): AppThunk {
  return (dispatch, getState, { ports }) => {
    // A second tap must not press Back again.
    if (selectLinkWarning(getState())?.id !== warning.id) {
      return;
    }
    const isOpenPage = warning.origin === 'addressBar';
    // Ending the warning moves the task back, which must precede the Back press.
    dispatch(endWarning(warning, isOpenPage ? GO_BACK_DURATION_MS : 0));
    if (isOpenPage) {
      ports.linkSource?.navigateBack(warning.packageName);
      // A page can trap Back, and an unchanged address bar causes no observation.
      ports.scheduler.scheduleTask(GO_BACK_DURATION_MS, () =>
        ports.linkSource?.requestObservation(warning.packageName),
      );
    }
  };
}

export function proceedToLink(warning: LinkBlock): AppThunk {
  return endWarning(warning, PROCEED_DURATION_MS);
}
