import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AttributionSheet from '../../components/hardware/AttributionSheet';
import MonitorControls from '../../components/hardware/MonitorControls';
import MonitorList from '../../components/hardware/MonitorList';
import NoHistoryCard from '../../components/hardware/NoHistoryCard';
import WeekCard from '../../components/hardware/WeekCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Toast from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePorts } from '../../hooks/usePorts';
import { loadAppList } from '../../store/hardware/appAccessThunks';
import { selectHasHistory } from '../../store/hardware/hardwareSelectors';

export default function HardwareMonitorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { hardwareUseSource, packageInventory } = usePorts();
  const isVisible = useIsScreenVisible();
  const hasHistory = useAppSelector(selectHasHistory);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const [toastMessage, setToastMessage] = useState<string | null>(null);

  // Also runs on the return from an app's settings page, where its permissions may have changed.
  useEffect(() => {
    if (isVisible) {
      void dispatch(loadAppList());
    }
  }, [dispatch, isVisible]);

  function showSettingsFailure(): void {
    setToastMessage(t('hardware.settingsFailed'));
  }

  function handleAppPress(packageName: string | null): void {
    if (packageName === null) {
      setIsExplanationVisible(true);
    } else {
      packageInventory?.openAppSettings(packageName).catch(showSettingsFailure);
    }
  }

  function openPrivacySettings(): void {
    setIsExplanationVisible(false);
    hardwareUseSource?.openPrivacySettings().catch(showSettingsFailure);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('hardware.title')}
          subtitle={t('hardware.sensors.both')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <MonitorList
        header={
          <>
            <MonitorControls />
            {hasHistory ? (
              <WeekCard onExplain={() => setIsExplanationVisible(true)} />
            ) : (
              <NoHistoryCard />
            )}
          </>
        }
        onAppPress={handleAppPress}
      />
      <AttributionSheet
        isVisible={isExplanationVisible}
        onOpenSettings={openPrivacySettings}
        onDismiss={() => setIsExplanationVisible(false)}
      />
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </Screen>
  );
}
