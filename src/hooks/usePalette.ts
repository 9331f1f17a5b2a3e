import { useTheme } from 'react-native-paper';

import type { Palette } from '../theme/palette';
import type { PaperTheme } from '../theme/paperTheme';

export function usePalette(): Palette {
  return useTheme<PaperTheme>().palette;
}
