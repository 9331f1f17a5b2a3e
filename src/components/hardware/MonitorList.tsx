import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import AppReportRow from './AppReportRow';
import SensorUseRow from './SensorUseRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { groupAppReports, type AppReport } from '../../services/hardware/appReport';
import type { SensorUse } from '../../services/hardware/sensorUse';
import { loadAppList } from '../../store/hardware/appAccessThunks';
import {
  selectAppReports,
  selectHasHistory,
  selectMonitorStatus,
  selectRecentUses,
} from '../../store/hardware/hardwareSelectors';
import { selectAppListStatus, selectWindowEndMs } from '../../store/hardware/hardwareSlice';
import { groupByDay } from '../../utils/groupByDay';
import AppText from '../AppText';
import Banner from '../Banner';
import ChipGroup from '../ChipGroup';
import GroupedList, { type ListSection } from '../GroupedList';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import LoadingPlaceholder from '../LoadingPlaceholder';

type Props = {
  header: ReactNode;
  /** Receives null for the row of unknown apps. */
  onAppPress: (packageName: string | null) => void;
};

type Item = AppReport | SensorUse;

const VIEWS = ['apps', 'history'] as const;

function isSensorUse(item: Item): item is SensorUse {
  return 'occurredAtMs' in item;
}

function getItemKey(item: Item): string {
  return isSensorUse(item) ? `${item.sensor}:${item.occurredAtMs}` : String(item.packageName);
}

/** Both views share one list, so that switching between them keeps the scroll position. */
export default function MonitorList({ header, onAppPress }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reports = useAppSelector(selectAppReports);
  const uses = useAppSelector(selectRecentUses);
  const nowMs = useAppSelector(selectWindowEndMs);
  const listStatus = useAppSelector(selectAppListStatus);
  const hasHistory = useAppSelector(selectHasHistory);
  const canAttribute = useAppSelector(selectMonitorStatus) === 'on';
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('apps');
  const view = hasHistory ? selectedView : 'apps';

  const sections = useMemo((): ListSection<Item>[] => {
    if (view === 'history') {
      return groupByDay(uses, (sensorUse) => sensorUse.occurredAtMs, nowMs);
    }
    const { flagged, used, unused } = groupAppReports(reports);
    return [
      { label: t('hardware.sections.flagged'), items: flagged },
      { label: t('hardware.sections.used'), items: used },
      { label: t(`hardware.sections.${canAttribute ? 'unused' : 'permitted'}`), items: unused },
    ];
  }, [canAttribute, nowMs, reports, t, uses, view]);

  function renderItem(item: Item): ReactElement {
    if (isSensorUse(item)) {
      return <SensorUseRow sensorUse={item} />;
    }
    const isRemoved = item.access === null;
    const handlePress = isRemoved ? undefined : () => onAppPress(item.packageName);
    return <AppReportRow report={item} onPress={handlePress} />;
  }

  function renderFooter(): ReactNode {
    if (view === 'apps' && listStatus !== 'complete') {
      return listStatus === 'loading' && <LoadingPlaceholder />;
    }
    if (sections.every(({ items }) => items.length === 0)) {
      return (
        <ListGroup>
          <ListRow
            icon={view === 'apps' ? 'apps-outline' : 'time-outline'}
            title={t(`hardware.views.${view}.emptyTitle`)}
            subtitle={t(`hardware.views.${view}.emptyMessage`)}
          />
        </ListGroup>
      );
    }
    return (
      <AppText variant="caption" isMuted isCentered>
        {t(`hardware.views.${view}.footer`)}
      </AppText>
    );
  }

  return (
    <GroupedList
      sections={sections}
      getItemKey={getItemKey}
      renderItem={renderItem}
      header={
        <>
          {header}
          {hasHistory && (
            <ChipGroup
              label={t('hardware.views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`hardware.views.${value}.name`) }))}
              value={view}
              onChange={setSelectedView}
              isStretched
            />
          )}
          {listStatus === 'incomplete' && (
            <Banner
              tone="unknown"
              icon="warning-outline"
              title={t('hardware.listIncomplete.title')}
              message={t('hardware.listIncomplete.message')}
              actionLabel={t('common.tryAgain')}
              onAction={() => void dispatch(loadAppList())}
            />
          )}
        </>
      }
      footer={renderFooter()}
    />
  );
}
