import RootCheckScreen from './RootCheckScreen';
import SafeRemovalScreen from './SafeRemovalScreen';
import ScannedAppScreen from './ScannedAppScreen';
import ScannedAppsScreen from './ScannedAppsScreen';
import WifiCheckScreen from './WifiCheckScreen';

export const scanScreens = {
  ScannedApps: ScannedAppsScreen,
  ScannedApp: ScannedAppScreen,
  SafeRemoval: SafeRemovalScreen,
  RootCheck: RootCheckScreen,
  WifiCheck: WifiCheckScreen,
};
