import {
  findTargets,
  includesTarget,
  isSameTarget,
  isSystemUi,
  type LockTarget,
  type VisibleTarget,
} from './lockTargets';
import { SECOND_MS } from '../../constants/time';
import type { AppWindow, WindowAccess } from '../../ports/windowMonitor';

const GRANT_TIMEOUT_MS = 30 * SECOND_MS;

/** How long the launcher, and the windows that stay beside it, can take to replace a prompt. */
const LAUNCHER_TRANSITION_MS = 2 * SECOND_MS;

interface Grant extends LockTarget {
  /** In monotonic time; null while the target is on screen. */
  expiresAtMs: number | null;
}

/** Never stored: a new process starts without grants. */
export interface LockState {
  visibleTargets: VisibleTarget[];
  isLapwingVisible: boolean;
  /** The picker or system page that the unlocked Lapwing opened, while it stays on screen. */
  exemptPackageName: string | null;
  grants: Grant[];
  prompt: LockTarget | null;
  /** Increases each time a prompt must come to the front, also for the same target. */
  promptCount: number;
  /** The monotonic time of the last cancellation. */
  cancelledAtMs: number | null;
}

export type LockEvent =
  | { type: 'windowsChanged'; windows: AppWindow[] }
  | { type: 'authenticated'; target: LockTarget }
  | { type: 'cancelled' }
  | { type: 'unlockRequested' }
  | { type: 'screenOff' }
  | { type: 'connectionChanged' }
  | { type: 'timeElapsed' };

export interface LockContext {
  /** Monotonic time. */
  nowMs: number;
  lockedPackageNames: ReadonlySet<string>;
  isLapwingUnlocked: boolean;
  isLapwingForeground: boolean;
}

export const INITIAL_LOCK_STATE: LockState = {
  visibleTargets: [],
  isLapwingVisible: false,
  exemptPackageName: null,
  grants: [],
  prompt: null,
  promptCount: 0,
  cancelledAtMs: null,
};

function getBlockedTargets(state: LockState): VisibleTarget[] {
  return state.visibleTargets.filter(
    (target) =>
      !target.isCallScreen &&
      target.windowPackageName !== state.exemptPackageName &&
      !includesTarget(state.grants, target),
  );
}

function findNextTarget(state: LockState): VisibleTarget | undefined {
  return getBlockedTargets(state).find((target) => target.windowMode !== 'pictureInPicture');
}

function removeExpiredGrants(state: LockState, nowMs: number): LockState {
  const grants = state.grants.filter(({ expiresAtMs }) => nowMs < (expiresAtMs ?? Infinity));
  return grants.length === state.grants.length ? state : { ...state, grants };
}

/** Stops the timeout of each grant whose target is on screen, and starts that of the others. */
function updateGrantTimeouts(grants: Grant[], targets: LockTarget[], nowMs: number): Grant[] {
  return grants.map((grant) => ({
    kind: grant.kind,
    packageName: grant.packageName,
    expiresAtMs: includesTarget(targets, grant)
      ? null
      : (grant.expiresAtMs ?? nowMs + GRANT_TIMEOUT_MS),
  }));
}

function openPrompt(state: LockState, target: LockTarget | undefined): LockState {
  if (target === undefined) {
    return state;
  }
  const prompt = { kind: target.kind, packageName: target.packageName };
  return { ...state, prompt, promptCount: state.promptCount + 1 };
}

/** A page can stay on top of Lapwing's task for days, so it must also directly follow Lapwing. */
function findExemptPackageName(
  state: LockState,
  windows: AppWindow[],
  { isLapwingUnlocked }: LockContext,
): string | null {
  const wasLapwingInUse = state.isLapwingVisible && isLapwingUnlocked && state.prompt === null;
  if (!wasLapwingInUse && state.exemptPackageName === null) {
    return null;
  }
  const page = windows.find((window) => window.isInLapwingTask && window.role !== 'lapwing');
  return page?.packageName ?? null;
}

/** A window that outlasts the Home action would prompt in a loop, so it is only covered. */
function shouldPromptOnArrival(target: VisibleTarget, state: LockState, nowMs: number): boolean {
  switch (target.windowMode) {
    case 'fullScreen':
      return true;
    case 'partial':
      return state.cancelledAtMs === null || nowMs - state.cancelledAtMs >= LAUNCHER_TRANSITION_MS;
    case 'pictureInPicture':
      return false;
  }
}

function updatePrompt(previousState: LockState, state: LockState, nowMs: number): LockState {
  if (state.prompt !== null && state.isLapwingVisible) {
    return state;
  }
  const previousTargets = getBlockedTargets(previousState);
  const blockedTargets = getBlockedTargets(state);
  const newTarget = blockedTargets.find(
    (target) =>
      !includesTarget(previousTargets, target) && shouldPromptOnArrival(target, state, nowMs),
  );
  if (newTarget !== undefined) {
    return openPrompt(state, newTarget);
  }
  const isPromptPending =
    state.prompt !== null &&
    !previousState.isLapwingVisible &&
    includesTarget(blockedTargets, state.prompt);
  if (isPromptPending || state.isLapwingVisible) {
    return state;
  }
  // A window can be maximized, and a gesture can report it before Lapwing has left the screen.
  const fullScreenTarget = blockedTargets.find((target) => target.windowMode === 'fullScreen');
  return openPrompt({ ...state, prompt: null }, fullScreenTarget);
}

function applyWindows(state: LockState, windows: AppWindow[], context: LockContext): LockState {
  if (windows.every(isSystemUi)) {
    return state;
  }
  const targets = windows.flatMap((window) => findTargets(window, context.lockedPackageNames));
  // Under a modal window, such as a manufacturer's fingerprint prompt, only that one is reported.
  const isLapwingBeneath = state.isLapwingVisible && context.isLapwingForeground;
  const nextState = {
    visibleTargets: targets,
    isLapwingVisible: isLapwingBeneath || windows.some((window) => window.role === 'lapwing'),
    exemptPackageName: findExemptPackageName(state, windows, context),
    grants: updateGrantTimeouts(state.grants, targets, context.nowMs),
    prompt: state.prompt,
    promptCount: state.promptCount,
    cancelledAtMs: state.cancelledAtMs,
  };
  return updatePrompt(state, nextState, context.nowMs);
}

function grantAccess(state: LockState, target: LockTarget, nowMs: number): LockState {
  // Checking a secret takes time, during which the prompt can close or change its target.
  if (state.prompt === null || !isSameTarget(state.prompt, target)) {
    return state;
  }
  const grants = [...state.grants, { ...target, expiresAtMs: null }];
  const grantedState = {
    ...state,
    grants: updateGrantTimeouts(grants, state.visibleTargets, nowMs),
    prompt: null,
  };
  return openPrompt(grantedState, findNextTarget(grantedState));
}

/** The whole lock decision, for App Lock and Uninstall Guard. */
export function reduceLockState(
  previousState: LockState,
  event: LockEvent,
  context: LockContext,
): LockState {
  const state = removeExpiredGrants(previousState, context.nowMs);
  switch (event.type) {
    case 'windowsChanged':
      return applyWindows(state, event.windows, context);
    case 'authenticated':
      return grantAccess(state, event.target, context.nowMs);
    case 'cancelled':
      return { ...state, prompt: null, cancelledAtMs: context.nowMs };
    case 'unlockRequested':
      return openPrompt(state, findNextTarget(state));
    case 'screenOff':
    case 'connectionChanged':
      // Closing the prompt would put the locked app back in front.
      return { ...INITIAL_LOCK_STATE, prompt: state.prompt, promptCount: state.promptCount };
    case 'timeElapsed':
      return state;
  }
}

export function getWindowAccess(state: LockState): WindowAccess {
  const grantedPackageNames = state.grants
    .filter((grant) => grant.kind === 'app')
    .map((grant) => grant.packageName);
  if (state.exemptPackageName !== null) {
    grantedPackageNames.push(state.exemptPackageName);
  }
  const blockedPackageNames = getBlockedTargets(state).map((target) => target.windowPackageName);
  return { grantedPackageNames, blockedPackageNames };
}

/** Returns the monotonic time at which `timeElapsed` is due; null when no grant is timing out. */
export function getNextExpiryMs(state: LockState): number | null {
  const expiryTimesMs = state.grants.flatMap((grant) => grant.expiresAtMs ?? []);
  return expiryTimesMs.length === 0 ? null : Math.min(...expiryTimesMs);
}
