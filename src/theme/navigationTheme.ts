import type { Theme } from '@react-navigation/native';

import type { Palette } from './palette';
import { fontFamilies } from './typography';

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}
