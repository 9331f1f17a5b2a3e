import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CheckRow from './CheckRow';
import { useRingsSize } from './useRingsSize';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { CheckKind } from '../../store/scan/scanRecord';
import type { ScanRun } from '../../store/scan/scanSlice';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ProgressBar from '../ProgressBar';
import Rings from '../Rings';

type Props = { run: ScanRun };

/** Each check's share of the progress bar. The app scan takes nearly all of the time. */
const CHECK_WEIGHTS: Record<CheckKind, number> = { root: 4, apps: 92, wifi: 4 };

function sumWeights(kinds: CheckKind[]): number {
  return kinds.reduce((sum, kind) => sum + CHECK_WEIGHTS[kind], 0);
}

function computeProgress({ kinds, currentKind, appProgress }: ScanRun): number {
  const finishedKinds = currentKind ? kinds.slice(0, kinds.indexOf(currentKind)) : [];
  const appFraction = appProgress ? appProgress.checkedCount / appProgress.totalCount : 0;
  return (sumWeights(finishedKinds) + appFraction * CHECK_WEIGHTS.apps) / sumWeights(kinds);
}

export default function ScanProgress({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const ringsSize = useRingsSize();
  const progress = computeProgress(run);
  const { appProgress, currentKind, kinds } = run;
  return (
    <>
      <Card>
        <Rings size={ringsSize} isPulsing={isVisible}>
          <AppText variant="display" isLatin>
            {t('scan.progress.percent', { percent: Math.floor(progress * 100) })}
          </AppText>
        </Rings>
        <View style={styles.status}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.activity}>
            {appProgress
              ? t('scan.progress.app', { label: appProgress.currentLabel })
              : currentKind && t(`scan.progress.${currentKind}`)}
          </AppText>
          {appProgress && (
            <AppText variant="caption" isMuted>
              {t('scan.progress.appCount', { ...appProgress })}
            </AppText>
          )}
        </View>
        <ProgressBar progress={progress} label={t('scan.progress.label')} />
      </Card>
      <ListGroup>
        {kinds.map((kind) => (
          <CheckRow key={kind} kind={kind} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  activity: { flex: 1 },
});
