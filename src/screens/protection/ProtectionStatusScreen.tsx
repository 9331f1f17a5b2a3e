import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ForegroundOnlyBanner from '../../components/alarms/ForegroundOnlyBanner';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import StorageBanner from '../../components/home/StorageBanner';
import MetricsRow from '../../components/MetricsRow';
import AutostartCard from '../../components/protection/AutostartCard';
import { STATE_APPEARANCES } from '../../components/protection/featureAppearance';
import FeatureList from '../../components/protection/FeatureList';
import InterruptionList from '../../components/protection/InterruptionList';
import ProblemCard from '../../components/protection/ProblemCard';
import { useOpenFeature } from '../../components/protection/useOpenFeature';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { SECOND_MS } from '../../constants/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePorts } from '../../hooks/usePorts';
import {
  selectFeatureStatuses,
  selectProblems,
  selectProtectionSummary,
} from '../../store/protection/protectionSelectors';
import { checkSystemSettings } from '../../store/protection/protectionThunks';
import { logError } from '../../utils/logError';
import { scheduleRepeatingTask } from '../../utils/scheduleRepeatingTask';

/** Quick Settings changes Do Not Disturb while the app stays in the foreground. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

const METRIC_STATES = ['working', 'limited', 'stopped'] as const;

export default function ProtectionStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { backgroundPolicy, scheduler } = usePorts();
  const openFeature = useOpenFeature();
  const isVisible = useIsScreenVisible();
  const summary = useAppSelector(selectProtectionSummary);
  const statuses = useAppSelector(selectFeatureStatuses);
  const problems = useAppSelector(selectProblems);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const runCheck = (): void => void dispatch(checkSystemSettings()).catch(logError);
    runCheck();
    return scheduleRepeatingTask(scheduler, CHECK_INTERVAL_MS, runCheck);
  }, [dispatch, isVisible, scheduler]);

  const metrics = METRIC_STATES.map((state) => {
    const featureCount = statuses.filter((status) => status.state === state).length;
    return {
      icon: STATE_APPEARANCES[state].icon,
      tone: STATE_APPEARANCES[featureCount > 0 ? state : 'off'].tone,
      value: String(featureCount),
      label: t(`protection.states.${state}`),
    };
  });
  return (
    <Screen
      header={<ScreenHeader title={t('protection.title')} onBack={() => navigation.goBack()} />}
    >
      <StorageBanner />
      <Banner
        {...STATE_APPEARANCES[summary.state]}
        title={t(`protection.summaries.${summary.state}`, { count: summary.featureIds.length })}
        message={t(`protection.hints.${summary.state}`)}
      />
      {statuses.length > 0 ? (
        <MetricsRow metrics={metrics} />
      ) : (
        <Button label={t('events.emptyAction')} onPress={() => openFeature('motion')} />
      )}
      {problems.map((problem) => (
        <ProblemCard key={problem.cause} problem={problem} />
      ))}
      <ForegroundOnlyBanner />
      {backgroundPolicy && <AutostartCard backgroundPolicy={backgroundPolicy} />}
      <FeatureList />
      <InterruptionList />
    </Screen>
  );
}
