import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppIcon from '../../components/AppIcon';
import AppListEmptyState from '../../components/appLock/AppListEmptyState';
import AppText from '../../components/AppText';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SwitchRow from '../../components/SwitchRow';
import Toast from '../../components/Toast';
import { useAppList } from '../../hooks/useAppList';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ListedApp } from '../../services/appLock/appList';
import {
  MAX_PROTECTED_APP_COUNT,
  protectionRemoved,
  selectUninstallGuard,
} from '../../store/appLock/uninstallGuardSlice';
import { protectApp } from '../../store/appLock/uninstallGuardThunks';

export default function ProtectedAppsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const appList = useAppList();
  const { protectedApps } = useAppSelector(selectUninstallGuard);
  const [message, setMessage] = useState<string | null>(null);

  function toggleProtection(app: ListedApp, shouldProtect: boolean): void {
    if (!shouldProtect) {
      dispatch(protectionRemoved(app.packageName));
    } else if (dispatch(protectApp(app)) === 'limitReached') {
      setMessage(t('appLock.guard.limitReached', { maxCount: MAX_PROTECTED_APP_COUNT }));
    }
  }

  const header = (
    <ScreenHeader
      title={t('appLock.guard.choose')}
      subtitle={t('appLock.guard.chosenCount', { count: protectedApps.length })}
      onBack={() => navigation.goBack()}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <SearchField
        label={t('appLock.list.search')}
        value={appList.query}
        onChangeText={appList.setQuery}
      />
      <GroupedList
        sections={[{ items: appList.matches.filter((app) => !app.isSystemApp) }]}
        getItemKey={(app) => app.packageName}
        renderItem={(app) => (
          <SwitchRow
            leading={<AppIcon packageName={app.packageName} label={app.label} />}
            title={app.label}
            value={protectedApps.some(({ packageName }) => packageName === app.packageName)}
            onValueChange={(shouldProtect) => toggleProtection(app, shouldProtect)}
          />
        )}
        header={
          <AppText variant="caption" isMuted>
            {t('appLock.guard.preinstalledNote')}
          </AppText>
        }
        emptyState={<AppListEmptyState appList={appList} />}
      />
      <Toast message={message} onDismiss={() => setMessage(null)} />
    </Screen>
  );
}
