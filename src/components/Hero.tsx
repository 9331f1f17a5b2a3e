import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Rings from './Rings';
import { usePalette } from '../hooks/usePalette';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = {
  /** Drawn on a tile inside rings. Left out on a short screen, where the content needs the room. */
  icon?: IconName;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message?: string;
  /** The height in dp that the rest of the screen needs. */
  reservedHeight?: number;
};

const MAX_RINGS_SIZE = 220;
const TILE_SIZE = 82;
/** The height in dp that a header, the texts, one card and two buttons need. */
const DEFAULT_RESERVED_HEIGHT = 560;
/** The height in dp that a header, the texts, one banner and one button need. */
export const SMALL_RESERVED_HEIGHT = 460;

export default function Hero({
  icon,
  illustration,
  tone = 'neutral',
  title,
  message,
  reservedHeight = DEFAULT_RESERVED_HEIGHT,
}: Props): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const ringsSize = Math.min(MAX_RINGS_SIZE, height - reservedHeight);
  const tileColors =
    tone === 'neutral' ? { tint: palette.primary, text: palette.onPrimary } : palette.tones[tone];

  return (
    <View style={[styles.hero, illustration ? styles.withIllustration : styles.withIcon]}>
      {illustration}
      {icon && !illustration && ringsSize >= TILE_SIZE && (
        <Rings size={ringsSize} tone={tone}>
          {/* Dark tints are translucent, so the rings would show through the tile. */}
          <View style={[styles.tile, { backgroundColor: palette.card }]}>
            <View style={[styles.tile, { backgroundColor: tileColors.tint }]}>
              <Icon name={icon} size={40} color={tileColors.text} />
            </View>
          </View>
        </Rings>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText isMuted isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.large },
  withIllustration: { gap: spacing.extraLarge, paddingTop: 10 },
  withIcon: { gap: spacing.medium, paddingTop: 26 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  texts: { width: '100%', maxWidth: 330, gap: spacing.small },
});
