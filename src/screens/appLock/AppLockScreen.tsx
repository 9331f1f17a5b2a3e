import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AppListEmptyState from '../../components/appLock/AppListEmptyState';
import LockMethodSheet from '../../components/appLock/LockMethodSheet';
import LockSwitchRow from '../../components/appLock/LockSwitchRow';
import AppText from '../../components/AppText';
import RecoveryCodeRequiredDialog from '../../components/credential/RecoveryCodeRequiredDialog';
import GroupedList from '../../components/GroupedList';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import Toast from '../../components/Toast';
import { useAppList } from '../../hooks/useAppList';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { groupApps, type ListedApp } from '../../services/appLock/appList';
import {
  APP_LOCK_PERMISSIONS,
  selectIsAccessibilityConnected,
  selectLockedPackageNames,
} from '../../store/appLock/appLockSelectors';
import { MAX_LOCKED_APP_COUNT } from '../../store/appLock/appLockSlice';
import { findLockRefusal, removeLock, type LockRefusal } from '../../store/appLock/lockThunks';
import { selectIsPermissionMissing } from '../../store/permissions/permissionsSlice';

export default function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const appList = useAppList();
  const lockedNames = useAppSelector(selectLockedPackageNames);
  const isConnected = useAppSelector(selectIsAccessibilityConnected);
  const isPermissionMissing = useAppSelector((state) =>
    APP_LOCK_PERMISSIONS.some((kind) => selectIsPermissionMissing(state, kind)),
  );
  const [editedApp, setEditedApp] = useState<ListedApp | null>(null);
  const [refusal, setRefusal] = useState<LockRefusal | null>(null);

  const sections = useMemo(() => {
    const { locked, suggested, other } = groupApps(appList.matches, lockedNames);
    return [
      { label: t(`appLock.sections.${isConnected ? 'locked' : 'waiting'}`), items: locked },
      { label: t('appLock.sections.suggested'), items: suggested },
      { label: t('appLock.sections.all'), items: other },
    ];
  }, [appList.matches, isConnected, lockedNames, t]);

  function openMethodSheet(app: ListedApp): void {
    Keyboard.dismiss();
    setEditedApp(app);
  }

  function toggleLock(app: ListedApp, shouldLock: boolean): void {
    if (!shouldLock) {
      dispatch(removeLock(app.packageName));
      return;
    }
    const newRefusal = dispatch(findLockRefusal(app.packageName));
    setRefusal(newRefusal);
    if (newRefusal === null) {
      openMethodSheet(app);
    }
  }

  function getSubtitle(): string {
    if (appList.status !== 'loaded') {
      return t('appLock.summary');
    }
    const lockableApps = appList.apps.filter((app) => app.isLockable);
    const lockedCount = lockableApps.filter((app) => lockedNames.has(app.packageName)).length;
    return lockedCount > 0 && !isConnected
      ? t('appLock.notWorking')
      : t('appLock.lockedCount', { lockedCount, count: lockableApps.length });
  }

  const header = (
    <ScreenHeader
      title={t('appLock.title')}
      subtitle={getSubtitle()}
      onBack={() => navigation.goBack()}
    />
  );
  const permissionBanner = isPermissionMissing && (
    <PermissionNeeded
      kinds={APP_LOCK_PERMISSIONS}
      reasons={{
        accessibility: t('appLock.permissions.accessibility'),
        overlay: t('appLock.permissions.overlay'),
      }}
    />
  );
  const footnote = appList.matches.length > 0 && (
    <AppText variant="caption" isMuted>
      {t('appLock.footnote')}
    </AppText>
  );
  const refusalMessage =
    refusal === null || refusal === 'recoveryCodeRequired'
      ? null
      : t(`appLock.refusals.${refusal}`, { maxCount: MAX_LOCKED_APP_COUNT });
  return (
    <Screen header={header} isScrollable={false}>
      <SearchField
        label={t('appLock.list.search')}
        value={appList.query}
        onChangeText={appList.setQuery}
      />
      <GroupedList
        sections={sections}
        getItemKey={(app) => app.packageName}
        renderItem={(app) => (
          <LockSwitchRow
            app={app}
            onToggle={(shouldLock) => toggleLock(app, shouldLock)}
            onChangeMethod={() => openMethodSheet(app)}
          />
        )}
        header={permissionBanner}
        footer={footnote}
        emptyState={<AppListEmptyState appList={appList} />}
      />
      {editedApp && <LockMethodSheet app={editedApp} onDismiss={() => setEditedApp(null)} />}
      <RecoveryCodeRequiredDialog
        isVisible={refusal === 'recoveryCodeRequired'}
        onDismiss={() => setRefusal(null)}
      />
      <Toast message={refusalMessage} onDismiss={() => setRefusal(null)} />
    </Screen>
  );
}
