import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';

import SecurityOverlay from './SecurityOverlay';
import ThemedStatusBar from './ThemedStatusBar';
import { useAppSelector } from '../../hooks/useAppStore';
import RootNavigator from '../../navigation/RootNavigator';
import { selectIsStarted } from '../../store/app/appSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import ThemeProvider from '../../theme/ThemeProvider';
import { FONT_ASSETS } from '../../theme/typography';
import ArmingRefusalDialog from '../alarms/ArmingRefusalDialog';
import CountdownSheet from '../alarms/CountdownSheet';
import SelfieCameraHost from '../intruders/SelfieCameraHost';

type Props = { onReady?: () => void };

export default function AppShell({ onReady }: Props): ReactElement | null {
  const { appearance } = useAppSelector(selectSettings);
  const isStarted = useAppSelector(selectIsStarted);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The owner must be able to stop an alarm even without the fonts.
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <SelfieCameraHost />
      <SecurityOverlay>
        <RootNavigator />
        <CountdownSheet />
        <ArmingRefusalDialog />
      </SecurityOverlay>
    </ThemeProvider>
  );
}
