import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { alarmPalette, darkPalette, lightPalette, type Palette } from './palette';
import { fontFamilies } from './typography';

/** The palette is part of Paper's theme because `Portal` forwards that theme to its content. */
export type PaperTheme = MD3Theme & { palette: Palette };

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

function createPaperTheme(palette: Palette): PaperTheme {
  return {
    ...(palette.isDark ? MD3DarkTheme : MD3LightTheme),
    palette,
    fonts,
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.secondaryFill,
      onPrimaryContainer: palette.text,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.secondaryFill,
      onSecondaryContainer: palette.text,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.secondaryFill,
      onTertiaryContainer: palette.text,
      error: palette.tones.dangerous.text,
      onError: palette.onPrimary,
      errorContainer: palette.tones.dangerous.tint,
      onErrorContainer: palette.tones.dangerous.text,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.border,
      onSurfaceVariant: palette.mutedText,
      surfaceDisabled: palette.secondaryFill,
      onSurfaceDisabled: palette.mutedText,
      inverseSurface: palette.primary,
      inverseOnSurface: palette.onPrimary,
      inversePrimary: palette.onPrimary,
      outline: palette.controlOutline,
      outlineVariant: palette.divider,
      shadow: palette.shadow,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(lightPalette),
  dark: createPaperTheme(darkPalette),
  alarm: createPaperTheme(alarmPalette),
};
