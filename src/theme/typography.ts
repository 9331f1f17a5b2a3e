import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS: Record<string, FontSource> = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Android selects the weight of a loaded font by family name, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 31, letterSpacing: -0.5 },
  smallTitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  heading: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 19 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  smallBody: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  action: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12.5, lineHeight: 17 },
  label: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

/**
 * Inter has no Devanagari, so Hindi uses the system font at a matching weight. Its vowel signs
 * extend past Latin line heights, and letter spacing would break the headstroke. It has no
 * capitals, so an uppercase label needs a larger size to stay legible.
 */
export function getDevanagariStyle(latinStyle: TextStyle, latinFontSize: number): TextStyle {
  const isUppercase = latinStyle.textTransform === 'uppercase';
  const fontSize = isUppercase ? typography.caption.fontSize : latinFontSize;
  return {
    fontFamily: 'System',
    fontWeight: latinStyle.fontFamily === regular ? '400' : '700',
    fontSize,
    lineHeight: Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
  };
}

/** Limits the scaling of text that is already large, so that its words fit a 320 dp screen. */
export const LARGE_TEXT_MAX_SCALE = 1.4;
