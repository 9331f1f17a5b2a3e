import { lightFormat } from 'date-fns/lightFormat';

import { selectAlarmConfigs } from '../alarms/alarmConfigsSlice';
import { selectLockedApps } from '../appLock/appLockSlice';
import { selectUninstallGuard } from '../appLock/uninstallGuardSlice';
import { selectBatteryEvents, selectBatteryHealth } from '../battery/batterySelectors';
import { selectBatteryHistory, selectRatedCapacityMah } from '../battery/batterySlice';
import { selectCourseProgress } from '../courses/coursesSlice';
import { selectEvents } from '../events/eventsSlice';
import { selectHardwareData } from '../hardware/hardwareSlice';
import { selectLinkSettings, selectLinkBlocks } from '../links/linksSlice';
import { selectHasSliceStatus } from '../persistence/persistenceSlice';
import { selectScanRecord } from '../scan/scanSlice';
import { selectSettings } from '../settings/settingsSlice';
import { shareBytes } from '../sharing/sharingThunks';
import { selectTrustedContacts } from '../sms/smsSelectors';
import { selectSpamSettings, selectSpamLog } from '../spam/spamSlice';
import type { AppThunk, RootState } from '../types';

const EXPORT_VERSION = 1;

/** Names each exported part, so that a new field or slice is never exported by accident. */
function selectExportedData(state: RootState): object {
  const { lastScanAtMs, apps, rootFindings, wifi } = selectScanRecord(state);
  return {
    isComplete: !selectHasSliceStatus(state, 'unreadable'),
    settings: selectSettings(state),
    alarms: selectAlarmConfigs(state),
    trustedContacts: selectTrustedContacts(state),
    lockedApps: selectLockedApps(state).map(({ packageName, label, method, lockedAtMs }) => ({
      packageName,
      label,
      method,
      lockedAtMs,
    })),
    uninstallGuard: selectUninstallGuard(state),
    linkProtection: { ...selectLinkSettings(state), blockedLinks: selectLinkBlocks(state) },
    spamFilter: {
      ...selectSpamSettings(state),
      // A notification's sender is its title, which is part of the message.
      blockedItems: selectSpamLog(state).items.map(
        ({ channel, reason, blockedAtMs, isRestored }) => ({
          channel,
          reason: reason.kind,
          blockedAtMs,
          isRestored,
        }),
      ),
    },
    scan: { lastScanAtMs, apps, rootFindings, wifi },
    cameraAndMicrophoneUses: selectHardwareData(state).uses,
    battery: {
      ratedCapacityMah: selectRatedCapacityMah(state),
      health: selectBatteryHealth(state),
      samples: selectBatteryHistory(state).samples,
      alerts: selectBatteryEvents(state).map(({ createdAtMs, detail }) => ({
        createdAtMs,
        ...detail,
      })),
    },
    courseProgress: selectCourseProgress(state),
    events: selectEvents(state),
  };
}

/** Opens the share sheet with the export. Resolves to false when that fails. */
export function exportData(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { ports }) => {
    const exportedAtMs = ports.clock.getWallTimeMs();
    const content = { version: EXPORT_VERSION, exportedAtMs, ...selectExportedData(getState()) };
    return dispatch(
      shareBytes({
        fileName: `lapwing-${lightFormat(exportedAtMs, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(JSON.stringify(content, null, 2)),
      }),
    );
  };
}
