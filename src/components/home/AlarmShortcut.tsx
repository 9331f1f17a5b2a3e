import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlarmMode } from '../../hooks/useAlarmMode';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { SensorMode } from '../../services/alarms/alarmModes';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import { MODE_ICONS } from '../alarms/modeIcons';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

type Props = { mode: SensorMode };

/** Four columns must fit 320 dp. The Anti-Theft tab has the same switches at any text size. */
const MAX_TEXT_SCALE = 1.3;

export default function AlarmShortcut({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const { status, tone, isOn, toggleMode } = useAlarmMode(mode);
  const statusLabel = t(`alarms.statuses.${status}`);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={`${t(`alarms.modes.${mode}.name`)}, ${statusLabel}`}
      style={styles.shortcut}
      onPress={toggleMode}
    >
      <View style={[styles.tile, isOn && styles.filledTile]}>
        <Icon
          name={isOn ? MODE_ICONS[mode] : `${MODE_ICONS[mode]}-outline`}
          size={27}
          color={isOn ? palette.onPrimary : palette.text}
        />
      </View>
      <AppText variant="caption" isBold isCentered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t(`alarms.modes.${mode}.shortName`)}
      </AppText>
      <AppText
        variant="caption"
        isMuted
        isCentered
        isBold={isOn}
        tone={isOn ? tone : undefined}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {statusLabel}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    shortcut: { flex: 1, alignItems: 'center', borderRadius: radius.badge },
    tile: {
      width: 62,
      height: 62,
      marginBottom: spacing.tiny,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.key,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    filledTile: { borderColor: palette.primary, backgroundColor: palette.primary },
  });
