import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { usePalette } from '../hooks/usePalette';
import { i18n } from '../i18n';
import type { Tone } from '../theme/palette';
import {
  fontFamilies,
  getDevanagariStyle,
  LARGE_TEXT_MAX_SCALE,
  type TextVariant,
  typography,
} from '../theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  isMuted?: boolean;
  isBold?: boolean;
  isCentered?: boolean;
  /** Keeps Inter and its spacing in every language, for a number or a code. */
  isLatin?: boolean;
};

const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

/** A name or a message can be in Hindi while the interface is in English. */
function needsDevanagariStyle(text: ReactNode): boolean {
  return i18n.language === 'hi' || (typeof text === 'string' && DEVANAGARI_PATTERN.test(text));
}

export default function AppText({
  variant = 'body',
  tone,
  isMuted = false,
  isBold = false,
  isCentered = false,
  isLatin = false,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const defaultColor = isMuted ? palette.mutedText : palette.text;
  const textStyle = StyleSheet.flatten<TextStyle>([
    typography[variant],
    { color: tone ? palette.tones[tone].text : defaultColor },
    isBold && styles.bold,
    isCentered && styles.centered,
    style,
  ]);
  const fontSize = textStyle.fontSize ?? typography[variant].fontSize;
  const isLarge = fontSize >= typography.smallTitle.fontSize;
  const isDevanagari = !isLatin && needsDevanagariStyle(children);

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      {...textProps}
      style={[textStyle, isDevanagari && getDevanagariStyle(textStyle, fontSize)]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});
