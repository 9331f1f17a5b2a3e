import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { useSensorLevels, type MeteredSensor } from '../../hooks/useSensorLevels';
import type { Sensitivity } from '../../services/alarms/sensitivity';
import AppText from '../AppText';

type Props = { sensor: MeteredSensor; sensitivity: Sensitivity };

const METER_HEIGHT = 46;
const THRESHOLD_HEIGHT = 27;
const BAR_WIDTH = 4;

export default function SensitivityMeter({ sensor, sensitivity }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { levelRatios, hasTriggered, isStalled } = useSensorLevels(sensor, sensitivity);
  const thresholdY = METER_HEIGHT - THRESHOLD_HEIGHT;
  const hint = isStalled
    ? t('alarms.settings.meterStalled')
    : t(`alarms.settings.meterHints.${sensor}`);

  return (
    <>
      <View aria-hidden style={styles.meter}>
        <Svg width="100%" height={METER_HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1="0"
            x2="100%"
            y1={thresholdY}
            y2={thresholdY}
            stroke={palette.text}
            strokeDasharray="3 4"
          />
        </Svg>
        {levelRatios.map((levelRatio, index) => {
          const height = Math.min(METER_HEIGHT, Math.max(BAR_WIDTH, levelRatio * THRESHOLD_HEIGHT));
          const backgroundColor =
            levelRatio > 1 ? palette.tones.dangerous.graphic : palette.mutedGraphic;
          return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        isMuted
        isBold={hasTriggered}
        tone={hasTriggered ? 'dangerous' : undefined}
      >
        {hasTriggered ? t('alarms.settings.meterTriggered') : hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
