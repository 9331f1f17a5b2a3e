import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import TabNavigator from './TabNavigator';
import { useAppSelector } from '../hooks/useAppStore';
import { usePalette } from '../hooks/usePalette';
import AlarmSettingsScreen from '../screens/antiTheft/AlarmSettingsScreen';
import { appLockScreens } from '../screens/appLock/appLockScreens';
import { batteryScreens } from '../screens/battery/batteryScreens';
import { courseScreens } from '../screens/courses/courseScreens';
import { hardwareScreens } from '../screens/hardware/hardwareScreens';
import EventLogScreen from '../screens/home/EventLogScreen';
import { intruderScreens } from '../screens/intruders/intruderScreens';
import { linkScreens } from '../screens/links/linkScreens';
import OnboardingBiometricScreen from '../screens/onboarding/OnboardingBiometricScreen';
import OnboardingCredentialScreen from '../screens/onboarding/OnboardingCredentialScreen';
import OnboardingIntroScreen from '../screens/onboarding/OnboardingIntroScreen';
import OnboardingPermissionScreen from '../screens/onboarding/OnboardingPermissionScreen';
import OnboardingRecoveryCodeScreen from '../screens/onboarding/OnboardingRecoveryCodeScreen';
import { protectionScreens } from '../screens/protection/protectionScreens';
import { scanScreens } from '../screens/scan/scanScreens';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { smsScreens } from '../screens/sms/smsScreens';
import { spamScreens } from '../screens/spam/spamScreens';
import { vaultScreens } from '../screens/vault/vaultScreens';
import { selectCredentialStatus } from '../store/session/sessionSlice';
import { selectSettings } from '../store/settings/settingsSlice';
import { createNavigationTheme } from '../theme/navigationTheme';

function useIsFreshInstall(): boolean {
  return useAppSelector(selectCredentialStatus) === 'absent';
}

function useIsSetUp(): boolean {
  const isFreshInstall = useIsFreshInstall();
  return useAppSelector(selectSettings).isOnboardingComplete && !isFreshInstall;
}

function useIsFinishingSetup(): boolean {
  const isFreshInstall = useIsFreshInstall();
  return !useIsSetUp() && !isFreshInstall;
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    FreshInstall: {
      if: useIsFreshInstall,
      screens: {
        OnboardingIntro: OnboardingIntroScreen,
        OnboardingPermission: OnboardingPermissionScreen,
        OnboardingCredential: OnboardingCredentialScreen,
      },
    },
    FinishingSetup: {
      if: useIsFinishingSetup,
      screens: {
        OnboardingBiometric: OnboardingBiometricScreen,
        OnboardingRecoveryCode: OnboardingRecoveryCodeScreen,
      },
    },
    SetUp: {
      if: useIsSetUp,
      screens: {
        Tabs: TabNavigator,
        AlarmSettings: AlarmSettingsScreen,
        EventLog: EventLogScreen,
        ...settingsScreens,
        ...intruderScreens,
        ...smsScreens,
        ...vaultScreens,
        ...scanScreens,
        ...appLockScreens,
        ...hardwareScreens,
        ...linkScreens,
        ...spamScreens,
        ...batteryScreens,
        ...courseScreens,
        ...protectionScreens,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It must be an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

const Navigation = createStaticNavigation(RootStack);

/** There is no `linking` configuration: no URL may open a screen. */
export default function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  return <Navigation theme={theme} />;
}
