import { useNavigation } from '@react-navigation/native';

import type { FeatureId } from '../../services/protection/featureStatus';

const FEATURE_ROUTES = {
  clap: { tab: 'AntiTheft' },
  motion: { tab: 'AntiTheft' },
  pocket: { tab: 'AntiTheft' },
  charger: { tab: 'AntiTheft' },
  intruderPhotos: { screen: 'Intruders' },
  screenLockAttempts: { screen: 'Intruders' },
  smsCommands: { screen: 'SmsCommands' },
  appLock: { screen: 'AppLock' },
  uninstallGuard: { screen: 'UninstallGuard' },
  hardwareMonitor: { screen: 'HardwareMonitor' },
  appScan: { tab: 'Scan' },
  linkProtection: { screen: 'LinkProtection' },
  spamFilter: { screen: 'SpamFilter' },
  batteryAlerts: { screen: 'Battery' },
} as const satisfies Record<FeatureId, object>;

export function useOpenFeature(): (featureId: FeatureId) => void {
  const navigation = useNavigation();
  return (featureId) => {
    const route = FEATURE_ROUTES[featureId];
    if ('tab' in route) {
      navigation.navigate('Tabs', { screen: route.tab }, { pop: true });
    } else {
      navigation.navigate(route.screen);
    }
  };
}
