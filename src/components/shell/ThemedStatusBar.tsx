import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { usePalette } from '../../hooks/usePalette';

export default function ThemedStatusBar(): ReactElement {
  return <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />;
}
