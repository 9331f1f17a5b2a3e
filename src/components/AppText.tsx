import type { ReactElement } from 'react';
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
};

export default function AppText({
  variant = 'body',
  tone,
  isMuted = false,
  isBold = false,
  isCentered = false,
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

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      {...textProps}
      style={[
        textStyle,
        i18n.language === 'hi' && getDevanagariStyle(textStyle.fontFamily, fontSize),
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});
