import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DeductionLink from './DeductionLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { MAX_SCORE, type ScoreRating } from '../../services/score/securityScore';
import { selectHasEveryCheckStatus, selectIsScanRunning } from '../../store/scan/scanSelectors';
import { startFullScan } from '../../store/scan/scanThunks';
import { selectSecurityScore } from '../../store/score/scoreSelectors';
import type { Tone } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import ProgressRing from '../ProgressRing';

const RATING_TONES: Record<ScoreRating, Tone> = {
  notScanned: 'neutral',
  safe: 'safe',
  warning: 'unknown',
  dangerous: 'dangerous',
};

export default function ScoreCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const palette = usePalette();
  const { value, rating, deductions } = useAppSelector(selectSecurityScore, isEqual);
  const isScanRunning = useAppSelector(selectIsScanRunning);
  const hasNeverRun = useAppSelector((state) => selectHasEveryCheckStatus(state, 'neverRun'));
  const ringColors: Record<ScoreRating, string> = {
    notScanned: palette.mutedGraphic,
    safe: palette.accent,
    warning: palette.tones.unknown.graphic,
    dangerous: palette.tones.dangerous.graphic,
  };
  const isPartlyChecked = rating === 'notScanned' && !hasNeverRun;
  const settledKey = hasNeverRun ? 'home.score.runFirstScan' : 'home.score.nothingToFix';
  const partialKey = isScanRunning ? 'scan.score.running' : 'scan.score.incomplete';
  const emptyKey = isPartlyChecked ? partialKey : settledKey;
  const ratingLabel = isPartlyChecked
    ? t('scan.score.incompleteBadge')
    : t(`home.score.ratings.${rating}`);

  function startScan(): void {
    void dispatch(startFullScan());
    navigation.navigate('Tabs', { screen: 'Scan' });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <ProgressRing
          size={104}
          progress={value / MAX_SCORE}
          color={ringColors[rating]}
          label={t('home.score.label', { value })}
        >
          <AppText variant="display">{value}</AppText>
          <AppText variant="caption" isMuted>
            {t('home.score.outOf')}
          </AppText>
        </ProgressRing>
        <View style={styles.details}>
          <Badge label={ratingLabel} tone={RATING_TONES[rating]} />
          {deductions.length === 0 ? (
            <>
              <AppText variant="heading">{t(emptyKey)}</AppText>
              <AppText variant="caption" isMuted>
                {t(`${emptyKey}Hint`)}
              </AppText>
            </>
          ) : (
            <>
              <AppText variant="heading">
                {t('home.score.thingsToFix', { count: deductions.length })}
              </AppText>
              <View style={styles.deductions}>
                {deductions.map((deduction) => (
                  <DeductionLink key={deduction.kind} deduction={deduction} />
                ))}
              </View>
            </>
          )}
        </View>
      </View>
      <Button icon="scan-outline" label={t('home.scanNow')} onPress={startScan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.large },
  details: { flex: 1, minWidth: 130, alignItems: 'flex-start', gap: spacing.tiny },
  // The links' touch targets are taller than their text.
  deductions: { alignSelf: 'stretch', marginVertical: -spacing.medium },
});
