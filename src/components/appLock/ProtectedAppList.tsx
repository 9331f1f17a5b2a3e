import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectUninstallGuardStatus } from '../../store/appLock/appLockSelectors';
import type { AppReference } from '../../store/appLock/appReference';
import { protectionRemoved, selectUninstallGuard } from '../../store/appLock/uninstallGuardSlice';
import AppIcon from '../AppIcon';
import FloatingButton from '../FloatingButton';
import GroupedList from '../GroupedList';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Logo from '../Logo';

type Props = { header: ReactNode; footer: ReactNode };

type ProtectedApp = AppReference | 'lapwing';

export default function ProtectedAppList({ header, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { protectedApps } = useAppSelector(selectUninstallGuard);
  const status = useAppSelector(selectUninstallGuardStatus);

  function renderApp(app: ProtectedApp): ReactElement {
    if (app === 'lapwing') {
      return (
        <ListRow
          leading={<Logo size={42} />}
          title={t('common.appName')}
          subtitle={t('appLock.guard.lapwingDetail')}
        />
      );
    }
    return (
      <ListRow
        leading={<AppIcon packageName={app.packageName} label={app.label} />}
        title={app.label}
        control={
          <IconButton
            variant="plain"
            icon="remove-circle-outline"
            label={t('appLock.guard.remove', { label: app.label })}
            onPress={() => dispatch(protectionRemoved(app.packageName))}
          />
        }
      />
    );
  }

  const label = t(`appLock.guard.${status === 'on' ? 'protectedApps' : 'appsToProtect'}`);
  const items: ProtectedApp[] = ['lapwing', ...protectedApps];
  return (
    <>
      <GroupedList
        header={header}
        sections={[{ label, items }]}
        getItemKey={(app) => (app === 'lapwing' ? app : app.packageName)}
        renderItem={renderApp}
        footer={footer}
        hasFloatingButton
      />
      <FloatingButton
        icon="add"
        label={t('appLock.guard.choose')}
        onPress={() => navigation.navigate('ProtectedApps')}
      />
    </>
  );
}
