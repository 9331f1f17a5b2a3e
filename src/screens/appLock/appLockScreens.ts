import AppLockScreen from './AppLockScreen';
import PatternSetupScreen from './PatternSetupScreen';
import ProtectedAppsScreen from './ProtectedAppsScreen';
import UninstallGuardScreen from './UninstallGuardScreen';

export const appLockScreens = {
  AppLock: AppLockScreen,
  PatternSetup: PatternSetupScreen,
  UninstallGuard: UninstallGuardScreen,
  ProtectedApps: ProtectedAppsScreen,
};
