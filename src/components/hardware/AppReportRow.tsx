import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDayBar } from './dayBars';
import { getAppTitle } from './getAppTitle';
import LikelyAppIcon from './LikelyAppIcon';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import type { AppReport } from '../../services/hardware/appReport';
import { selectMonitoredDays } from '../../store/hardware/hardwareSelectors';
import { selectWindowEndMs } from '../../store/hardware/hardwareSlice';
import { formatRelativeTime } from '../../utils/formatTime';
import AppText from '../AppText';
import CompactBarChart from '../charts/CompactBarChart';
import ListRow from '../ListRow';

type Props = { report: AppReport; onPress?: () => void };

function describeAccess({ packageName, access }: AppReport, t: TFunction): string | null {
  if (access === undefined) {
    return packageName === null ? t('hardware.unknownAppDetail') : null;
  }
  const sensors = access?.permittedSensors ?? [];
  return t(`hardware.sensors.${sensors.length > 1 ? 'both' : (sensors[0] ?? 'none')}`);
}

function describeLastUse({ lastUse }: AppReport, nowMs: number, t: TFunction): string | null {
  if (lastUse === undefined) {
    return null;
  }
  // A no-break space keeps "9:25 PM" on one line.
  const time = formatRelativeTime(lastUse.occurredAtMs, nowMs).replace(/ /g, '\u00a0');
  return t(lastUse.packageName === null ? 'hardware.lastUse' : 'hardware.lastLikelyUse', { time });
}

export default function AppReportRow({ report, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const nowMs = useAppSelector(selectWindowEndMs);
  const days = useAppSelector(selectMonitoredDays);
  const { backgroundUses, isFlagged, packageName, recentUses } = report;
  const title = getAppTitle(report, t);
  const detailLines = [describeAccess(report, t), describeLastUse(report, nowMs, t)];

  function renderWeek(): ReactNode {
    const flaggedUses = isFlagged ? backgroundUses : [];
    const bars = days.map((day) => createDayBar(day, recentUses, flaggedUses, palette));
    return (
      <View style={styles.week}>
        <CompactBarChart bars={bars} />
        <AppText variant="caption" isBold>
          {t('hardware.useCount', { count: recentUses.length })}
        </AppText>
      </View>
    );
  }

  return (
    <ListRow
      leading={<LikelyAppIcon packageName={packageName} label={title} />}
      title={title}
      subtitle={
        <>
          {isFlagged && (
            <AppText variant="caption" tone="unknown" isBold>
              {`${t('hardware.backgroundUseCount', { count: backgroundUses.length })}\n`}
            </AppText>
          )}
          {detailLines.filter((line) => line !== null).join('\n')}
        </>
      }
      trailing={recentUses.length > 0 && renderWeek()}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  week: { alignItems: 'center', gap: 2 },
});
