import { addDays } from 'date-fns/addDays';

import { retentionChecked, selectBlockedItems, selectSpamLog, summaryPosted } from './spamSlice';
import { DAY_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import { getExpiryTimeMs } from '../../services/spam/blockedItems';
import { logError } from '../../utils/logError';
import { selectIsForeground } from '../app/appSlice';
import type { ListenerContext, RootState } from '../types';

/** Local time. */
const SUMMARY_HOUR = 19;

function getSummaryTimeMs(startedAtMs: number): number {
  const sameDayMs = new Date(startedAtMs).setHours(SUMMARY_HOUR, 0, 0, 0);
  return sameDayMs > startedAtMs ? sameDayMs : addDays(sameDayMs, 1).getTime();
}

function selectNextExpiryTimeMs(state: RootState): number | null {
  const oldestItem = selectBlockedItems(state).at(-1);
  return oldestItem ? getExpiryTimeMs(oldestItem) : null;
}

export function startLogListeners({
  dispatch,
  getState,
  ports,
  runWhile,
  watchState,
}: ListenerContext): void {
  const { clock, scheduler, summaryNotifier } = ports;

  function deleteExpiredItems(): void {
    dispatch(retentionChecked(clock.getWallTimeMs()));
  }

  function postSummary(): void {
    const count = selectSpamLog(getState()).pendingSummary?.itemCount ?? 0;
    const text = {
      title: i18n.t('spam.summary.title', { count }),
      body: i18n.t('spam.summary.body'),
    };
    dispatch(summaryPosted());
    summaryNotifier?.postSummary(text, i18n.t('spam.summary.channelName')).catch(logError);
  }

  // The date can change while a timer runs, so each start and each return to the app checks too.
  watchState(selectIsForeground, deleteExpiredItems);
  runWhile(selectNextExpiryTimeMs, (expiryTimeMs) =>
    scheduler.scheduleTask(expiryTimeMs - clock.getWallTimeMs(), () =>
      dispatch(retentionChecked(expiryTimeMs)),
    ),
  );
  runWhile(
    (state) => selectSpamLog(state).pendingSummary?.startedAtMs ?? null,
    (startedAtMs) => {
      const delayMs = getSummaryTimeMs(startedAtMs) - clock.getWallTimeMs();
      return scheduler.scheduleTask(Math.max(0, Math.min(delayMs, DAY_MS)), postSummary);
    },
  );
}
