import { combineSlices } from '@reduxjs/toolkit';

import { alarmConfigsSlice } from './alarms/alarmConfigsSlice';
import { alarmsSlice } from './alarms/alarmsSlice';
import { appSlice } from './app/appSlice';
import { appLockSlice } from './appLock/appLockSlice';
import { uninstallGuardSlice } from './appLock/uninstallGuardSlice';
import { attemptsSlice } from './attempts/attemptsSlice';
import { batterySlice } from './battery/batterySlice';
import { coursesSlice } from './courses/coursesSlice';
import { eventsSlice } from './events/eventsSlice';
import { guardSlice } from './guard/guardSlice';
import { hardwareSlice } from './hardware/hardwareSlice';
import { intrudersSlice } from './intruders/intrudersSlice';
import { linksSlice } from './links/linksSlice';
import { permissionsSlice } from './permissions/permissionsSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { protectionSlice } from './protection/protectionSlice';
import { scanSlice } from './scan/scanSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';
import { smsSlice } from './sms/smsSlice';
import { spamSlice } from './spam/spamSlice';
import { vaultSlice } from './vault/vaultSlice';

export const rootReducer = combineSlices(
  alarmConfigsSlice,
  alarmsSlice,
  appSlice,
  attemptsSlice,
  eventsSlice,
  guardSlice,
  permissionsSlice,
  persistenceSlice,
  sessionSlice,
  settingsSlice,
  intrudersSlice,
  smsSlice,
  vaultSlice,
  scanSlice,
  uninstallGuardSlice,
  appLockSlice,
  hardwareSlice,
  linksSlice,
  spamSlice,
  batterySlice,
  coursesSlice,
  protectionSlice,
);
