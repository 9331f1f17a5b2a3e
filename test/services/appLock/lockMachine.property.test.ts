import fc from 'fast-check';

import { WINDOW_MODES } from '../../../src/ports/windowMonitor';
import {
  getWindowAccess,
  INITIAL_LOCK_STATE,
  reduceLockState,
} from '../../../src/services/appLock/lockMachine';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { createWindow, SYSTEM_PACKAGES } from '../../fakes/fakeWindowMonitor';

const { launcher, systemUi } = SYSTEM_PACKAGES;
const LOCKED_NAMES = ['browser', 'wallet'];
const PARAMETERS = { numRuns: 10_000, seed: 6 };

const lockedNameArbitrary = fc.constantFrom(...LOCKED_NAMES);
const screenArbitrary = fc.shuffledSubarray(
  [...LOCKED_NAMES, 'notes', launcher, systemUi, OWN_PACKAGE_NAME],
  { maxLength: 3 },
);
const stepsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('showWindows'),
        names: screenArbitrary,
        mode: fc.constantFrom('fullScreen', ...WINDOW_MODES),
      }),
    },
    { weight: 4, arbitrary: lockedNameArbitrary.map((name) => ({ type: 'authenticate', name })) },
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constant('advanceTime'),
        durationMs: fc.constantFrom(1, 15_000, 29_999, 30_000),
        isTimerLate: fc.boolean(),
      }),
    },
    {
      weight: 3,
      arbitrary: fc
        .constantFrom('screenOff', 'restart', 'cancelled', 'unlockRequested')
        .map((type) => ({ type })),
    },
  ),
  { minLength: 10, maxLength: 30 },
);

function isAppWindowStep(step) {
  return step.type === 'showWindows' && step.names.some((name) => name !== systemUi);
}

/** The rules for a grant, written independently of the state machine. */
class GrantModel {
  nowMs = 0;
  onScreenNames = [];
  windowMode = 'fullScreen';
  lastSeenTimesMs = new Map();

  hasGrant(name) {
    return this.nowMs - (this.lastSeenTimesMs.get(name) ?? -Infinity) < 30_000;
  }

  advanceTime(durationMs) {
    const namesInUse = this.onScreenNames.filter((name) => this.hasGrant(name));
    this.nowMs += durationMs;
    namesInUse.forEach((name) => this.lastSeenTimesMs.set(name, this.nowMs));
  }

  applyStep(step, promptName) {
    if (isAppWindowStep(step)) {
      this.onScreenNames = step.names;
      this.windowMode = step.mode;
      this.advanceTime(0);
    } else if (step.type === 'authenticate' && step.name === promptName) {
      this.lastSeenTimesMs.set(step.name, this.nowMs);
    } else if (step.type === 'advanceTime') {
      this.advanceTime(step.durationMs);
    } else if (step.type === 'restart') {
      this.lastSeenTimesMs.clear();
    } else if (step.type === 'screenOff') {
      this.lastSeenTimesMs.clear();
      this.onScreenNames = [];
    }
  }
}

function createWindowsEvent(names, mode) {
  return { type: 'windowsChanged', windows: names.map((name) => createWindow(name, { mode })) };
}

function applyStep(state, step, { nowMs, onScreenNames, windowMode }) {
  const context = {
    nowMs,
    lockedPackageNames: new Set(LOCKED_NAMES),
    isLapwingUnlocked: true,
    isLapwingForeground: onScreenNames.includes(OWN_PACKAGE_NAME),
  };
  switch (step.type) {
    case 'showWindows':
      return reduceLockState(state, createWindowsEvent(step.names, step.mode), context);
    case 'authenticate': {
      const target = { kind: 'app', packageName: step.name };
      return reduceLockState(state, { type: 'authenticated', target }, context);
    }
    case 'advanceTime':
      return step.isTimerLate ? state : reduceLockState(state, { type: 'timeElapsed' }, context);
    case 'restart':
      return reduceLockState(
        INITIAL_LOCK_STATE,
        createWindowsEvent(onScreenNames, windowMode),
        context,
      );
    default:
      return reduceLockState(state, step, context);
  }
}

/** Returns what holds for each locked app after each step. */
function observeSteps(steps) {
  const model = new GrantModel();
  let state = INITIAL_LOCK_STATE;
  return steps.flatMap((step) => {
    const previousNames = model.onScreenNames;
    model.applyStep(step, state.prompt?.packageName);
    state = applyStep(state, step, model);
    const { grantedPackageNames, blockedPackageNames } = getWindowAccess(state);
    return LOCKED_NAMES.map((name) => ({
      wasOnScreen: previousNames.includes(name),
      isOnScreen: model.onScreenNames.includes(name),
      isFullScreen: model.windowMode === 'fullScreen',
      isReportedWithoutLapwing: isAppWindowStep(step) && !step.names.includes(OWN_PACKAGE_NAME),
      hasGrant: model.hasGrant(name),
      isCovered: !grantedPackageNames.includes(name) || blockedPackageNames.includes(name),
      isPromptTarget: state.prompt?.packageName === name,
      hasAnyPrompt: state.prompt !== null,
    }));
  });
}

function isMissingPrompt(app) {
  return app.isOnScreen && app.isFullScreen && !app.hasGrant && !app.hasAnyPrompt;
}

function findCounterexample(isViolation) {
  const property = fc.property(stepsArbitrary, (steps) => !observeSteps(steps).some(isViolation));
  return fc.check(property, PARAMETERS).counterexample;
}

describe('10,000 sequences of window, screen, timeout, restart and authentication events', () => {
  it.each([
    [
      'show a locked app without a grant',
      (app) => app.isOnScreen && !app.isCovered && !app.hasGrant,
    ],
    ['prompt during a valid grant', (app) => app.isPromptTarget && app.hasGrant],
    ['cover an app during a valid grant', (app) => app.isCovered && app.hasGrant],
    [
      'open a locked app in full screen without a prompt',
      (app) => isMissingPrompt(app) && !app.wasOnScreen,
    ],
    [
      'leave a locked app in full screen without a prompt',
      (app) => isMissingPrompt(app) && app.isReportedWithoutLapwing,
    ],
  ])('never %s', (_title, isViolation) => {
    expect(findCounterexample(isViolation)).toBeNull();
  });

  it('include returns to an app within its grant', () => {
    const isReturn = (app) => app.isOnScreen && !app.wasOnScreen && app.hasGrant;

    const returnCount = fc
      .sample(stepsArbitrary, PARAMETERS)
      .filter((steps) => observeSteps(steps).some(isReturn)).length;

    expect(returnCount).toBeGreaterThan(500);
  });
});
