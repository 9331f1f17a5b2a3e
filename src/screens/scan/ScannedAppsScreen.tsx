import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppIcon from '../../components/AppIcon';
import Badge from '../../components/Badge';
import GroupedList from '../../components/GroupedList';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import NoMatchingApp from '../../components/NoMatchingApp';
import { APP_STATUS_TONES, describeReason } from '../../components/scan/describeApp';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getAppStatus, type AppResult } from '../../services/scan/appResult';
import { selectAppsByStatus } from '../../store/scan/scanSelectors';
import { selectScanRecord } from '../../store/scan/scanSlice';
import { startScan } from '../../store/scan/scanThunks';

function getPackageName({ packageName }: AppResult): string {
  return packageName;
}

function matchesQuery({ label, packageName }: AppResult, query: string): boolean {
  const text = query.trim().toLowerCase();
  return label.toLowerCase().includes(text) || packageName.toLowerCase() === text;
}

export default function ScannedAppsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const appCount = useAppSelector((state) => selectScanRecord(state).apps.length);
  const appsByStatus = useAppSelector(selectAppsByStatus);
  const [query, setQuery] = useState('');

  const sections = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    const safeApps = [...appsByStatus.safe].sort((left, right) =>
      collator.compare(left.label, right.label),
    );
    return [
      {
        label: t('scan.apps.toReview'),
        items: [...appsByStatus.dangerous, ...appsByStatus.unknown],
      },
      { label: t('scan.badges.ignored'), items: appsByStatus.ignored },
      { label: t('scan.apps.downloaded'), items: safeApps.filter((app) => !app.isSystemApp) },
      { label: t('scan.apps.preinstalled'), items: safeApps.filter((app) => app.isSystemApp) },
    ];
  }, [appsByStatus, i18n.language, t]);

  function repeatScan(): void {
    void dispatch(startScan(['apps']));
    navigation.goBack();
  }

  function renderApp(result: AppResult): ReactElement {
    const {
      packageName,
      label,
      reasons: [mainReason],
    } = result;
    const status = getAppStatus(result);
    return (
      <ListRow
        leading={<AppIcon packageName={packageName} label={label} />}
        title={label}
        subtitle={mainReason && describeReason(mainReason, t)}
        trailing={<Badge label={t(`scan.badges.${status}`)} tone={APP_STATUS_TONES[status]} />}
        onPress={() => navigation.navigate('ScannedApp', { packageName })}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={t('scan.checks.apps.name')}
      subtitle={t('scan.apps.checked', { count: appCount })}
      onBack={() => navigation.goBack()}
      trailing={<IconButton icon="refresh" label={t('scan.checkAgain')} onPress={repeatScan} />}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <SearchField label={t('scan.apps.search')} value={query} onChangeText={setQuery} />
      <GroupedList
        sections={sections.map(({ label, items }) => ({
          label,
          items: items.filter((app) => matchesQuery(app, query)),
        }))}
        getItemKey={getPackageName}
        renderItem={renderApp}
        emptyState={<NoMatchingApp onClearSearch={() => setQuery('')} />}
      />
    </Screen>
  );
}
