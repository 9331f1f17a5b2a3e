import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import FindingLink from './FindingLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { MAX_SCORE, type ScoreRating } from '../../services/score/securityScore';
import { selectHasSliceStatus } from '../../store/persistence/persistenceSlice';
import { selectIsOutageConfirmed } from '../../store/protection/protectionSlice';
import { selectHasEveryCheckStatus, selectIsScanRunning } from '../../store/scan/scanSelectors';
import { startFullScan } from '../../store/scan/scanThunks';
import { selectFindings, selectSecurityScore } from '../../store/score/scoreSelectors';
import type { RootState } from '../../store/types';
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

/** The text keys for each reason why the phone has no rating. */
const UNRATED_KEYS = {
  running: { badge: 'scan.badges.running', heading: 'scan.score.running' },
  neverRun: { badge: 'home.score.ratings.notScanned', heading: 'home.score.runFirstScan' },
  incomplete: { badge: 'scan.score.incompleteBadge', heading: 'scan.score.incomplete' },
} as const;

function selectUnratedReason(state: RootState): keyof typeof UNRATED_KEYS {
  if (selectIsScanRunning(state)) {
    return 'running';
  }
  return selectHasEveryCheckStatus(state, 'neverRun') ? 'neverRun' : 'incomplete';
}

/** Returns whether Home shows a red banner above the card. */
function selectHasFault(state: RootState): boolean {
  return (
    selectIsOutageConfirmed(state) ||
    selectHasSliceStatus(state, 'unreadable') ||
    selectHasSliceStatus(state, 'writeFailed')
  );
}

/** A high score is not rated safe while a problem that deducts no points is open. */
function selectDisplayedRating(state: RootState): ScoreRating {
  const { rating } = selectSecurityScore(state);
  const hasUnscoredProblem =
    selectHasFault(state) || selectFindings(state).some(({ points }) => points === 0);
  return rating === 'safe' && hasUnscoredProblem ? 'warning' : rating;
}

export default function ScoreCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const palette = usePalette();
  const { value } = useAppSelector(selectSecurityScore, isEqual);
  const rating = useAppSelector(selectDisplayedRating);
  const hasFault = useAppSelector(selectHasFault);
  const findings = useAppSelector(selectFindings, isEqual);
  const unratedReason = useAppSelector(selectUnratedReason);
  const unratedKeys = rating === 'notScanned' ? UNRATED_KEYS[unratedReason] : null;
  const headingKey =
    unratedKeys?.heading ?? (hasFault ? 'home.score.fault' : 'home.score.nothingToFix');
  const onlyFinding = findings.length === 1 ? findings[0] : undefined;
  const ringColors: Record<ScoreRating, string> = {
    notScanned: palette.mutedGraphic,
    safe: palette.accent,
    warning: palette.tones.unknown.graphic,
    dangerous: palette.tones.dangerous.graphic,
  };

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
          <AppText variant="display" isLatin>
            {value}
          </AppText>
          <AppText variant="caption" isMuted>
            {t('home.score.outOf')}
          </AppText>
        </ProgressRing>
        <View style={styles.details}>
          <Badge
            label={t(unratedKeys?.badge ?? `home.score.ratings.${rating}`)}
            tone={RATING_TONES[rating]}
          />
          <AppText variant="heading">
            {unratedKeys === null && findings.length > 0
              ? t('home.score.thingsToFix', { count: findings.length })
              : t(headingKey)}
          </AppText>
          {findings.length === 0 && (
            <AppText variant="caption" isMuted>
              {t(`${headingKey}Hint`)}
            </AppText>
          )}
          {onlyFinding && (
            <View style={styles.onlyFinding}>
              <FindingLink finding={onlyFinding} isCompact />
            </View>
          )}
        </View>
      </View>
      {findings.length > 1 && (
        <View style={styles.findings}>
          {findings.map((finding) => (
            <Fragment key={finding.kind}>
              <Divider bold />
              <FindingLink finding={finding} />
            </Fragment>
          ))}
        </View>
      )}
      <Button icon="scan-outline" label={t('home.scanNow')} onPress={startScan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.large },
  details: { flex: 1, minWidth: 130, alignItems: 'flex-start', gap: spacing.tiny },
  // The links' touch targets are taller than their text.
  onlyFinding: { maxWidth: '100%', marginVertical: -spacing.small },
  findings: { marginBottom: -spacing.small },
});
