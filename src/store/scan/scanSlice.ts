import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { CHECK_KINDS, type CheckKind, type ScanRecord } from './scanRecord';
import { compareByRisk, type AppResult } from '../../services/scan/appResult';
import type { RootFinding } from '../../services/scan/rootCheck';
import { learnNetwork, type WifiResult } from '../../services/scan/wifiCheck';

export interface AppProgress {
  checkedCount: number;
  totalCount: number;
  threatCount: number;
  currentLabel: string;
}

/** A scan that the owner started. */
export interface ScanRun {
  id: string;
  kinds: CheckKind[];
  currentKind: CheckKind | null;
  appProgress: AppProgress | null;
}

interface ScanState {
  record: ScanRecord;
  /** The checks that this platform has. */
  availableKinds: CheckKind[];
  run: ScanRun | null;
}

const NEVER_RUN = { completedAtMs: null, isIncomplete: false };

const initialState: ScanState = {
  record: {
    checks: { root: NEVER_RUN, apps: NEVER_RUN, wifi: NEVER_RUN },
    lastScanAtMs: null,
    apps: [],
    rootFindings: [],
    wifi: null,
    knownNetworks: [],
    isBackgroundScanEnabled: true,
  },
  availableKinds: [...CHECK_KINDS],
  run: null,
};

/** The owner ignored one version with one verdict. A change of either needs a new decision. */
function isStillIgnored(previous: AppResult | undefined, result: AppResult): boolean {
  return (
    previous?.isIgnored === true &&
    previous.updatedAtMs === result.updatedAtMs &&
    previous.verdict === result.verdict
  );
}

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanRecordLoaded(state, action: PayloadAction<ScanRecord>) {
      state.record = action.payload;
    },
    appScanUnavailable(state) {
      state.availableKinds = CHECK_KINDS.filter((kind) => kind !== 'apps');
    },
    scanStarted(state, action: PayloadAction<Pick<ScanRun, 'id' | 'kinds'>>) {
      state.run = { ...action.payload, currentKind: null, appProgress: null };
      // Stored now, so that the checks also read "Not checked" after the process dies.
      for (const kind of action.payload.kinds) {
        state.record.checks[kind].isIncomplete = true;
      }
    },
    scanProgressed(state, action: PayloadAction<Pick<ScanRun, 'currentKind' | 'appProgress'>>) {
      state.run &&= { ...state.run, ...action.payload };
    },
    scanFinished(state, { payload: finishedAtMs }: PayloadAction<number>) {
      if (state.run?.kinds.some((kind) => !state.record.checks[kind].isIncomplete)) {
        state.record.lastScanAtMs = finishedAtMs;
      }
      state.run = null;
    },
    scanStopped(state) {
      state.run = null;
    },
    checkCompleted(state, { payload }: PayloadAction<{ kind: CheckKind; completedAtMs: number }>) {
      state.record.checks[payload.kind] = {
        completedAtMs: payload.completedAtMs,
        isIncomplete: false,
      };
    },
    checkFailed(state, { payload: kind }: PayloadAction<CheckKind>) {
      state.record.checks[kind].isIncomplete = true;
    },
    appsScanned(state, { payload: results }: PayloadAction<AppResult[]>) {
      // Reading the draft would create a proxy for every app.
      const apps = new Map(current(state).record.apps.map((app) => [app.packageName, app]));
      for (const result of results) {
        const isIgnored = isStillIgnored(apps.get(result.packageName), result);
        apps.set(result.packageName, { ...result, isIgnored });
      }
      state.record.apps = [...apps.values()].sort(compareByRisk);
    },
    appsRemoved(state, { payload: packageNames }: PayloadAction<string[]>) {
      const { apps } = current(state).record;
      state.record.apps = apps.filter(({ packageName }) => !packageNames.includes(packageName));
    },
    appIgnoreChanged(
      state,
      { payload }: PayloadAction<Pick<AppResult, 'packageName' | 'isIgnored'>>,
    ) {
      const app = state.record.apps.find(({ packageName }) => packageName === payload.packageName);
      if (app) {
        app.isIgnored = payload.isIgnored;
      }
    },
    rootChecked(state, action: PayloadAction<RootFinding[]>) {
      state.record.rootFindings = action.payload;
    },
    wifiChecked(state, { payload: result }: PayloadAction<WifiResult | null>) {
      state.record.wifi = result;
      if (result !== null) {
        state.record.knownNetworks = learnNetwork(current(state).record.knownNetworks, result);
      }
    },
    backgroundScanChanged(state, action: PayloadAction<boolean>) {
      state.record.isBackgroundScanEnabled = action.payload;
    },
  },
  selectors: {
    selectScanRecord: (state) => state.record,
    selectAvailableCheckKinds: (state) => state.availableKinds,
    selectScanRun: (state) => state.run,
  },
});

export const {
  appIgnoreChanged,
  appScanUnavailable,
  appsRemoved,
  appsScanned,
  backgroundScanChanged,
  checkCompleted,
  checkFailed,
  rootChecked,
  scanFinished,
  scanProgressed,
  scanRecordLoaded,
  scanStarted,
  scanStopped,
  wifiChecked,
} = scanSlice.actions;
export const { selectAvailableCheckKinds, selectScanRecord, selectScanRun } = scanSlice.selectors;
