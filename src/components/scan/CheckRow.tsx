import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { CHECK_ICONS, describeCheck } from './describeCheck';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { CheckKind } from '../../store/scan/scanRecord';
import { selectCheckStatus, selectIsScanRunning } from '../../store/scan/scanSelectors';
import { startScan } from '../../store/scan/scanThunks';
import Badge from '../Badge';
import ListRow from '../ListRow';

type Props = { kind: CheckKind };

const RESULT_ROUTES = { apps: 'ScannedApps', root: 'RootCheck', wifi: 'WifiCheck' } as const;

/** Opens the result of a complete check, and otherwise runs the check. */
export default function CheckRow({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector((state) => selectCheckStatus(state, kind));
  const isScanRunning = useAppSelector(selectIsScanRunning);
  const { tone, subtitle, badge } = useAppSelector(
    (state) => describeCheck(state, kind, t),
    shallowEqual,
  );

  function handlePress(): void {
    if (status !== 'complete') {
      void dispatch(startScan([kind]));
    }
    // Their screens explain a repeated failure and list the earlier findings.
    if (status === 'complete' || (status === 'incomplete' && kind !== 'apps')) {
      navigation.navigate(RESULT_ROUTES[kind]);
    }
  }

  return (
    <ListRow
      icon={CHECK_ICONS[kind]}
      tone={tone}
      title={t(`scan.checks.${kind}.name`)}
      subtitle={subtitle}
      trailing={badge && <Badge label={badge} tone={tone} />}
      onPress={isScanRunning ? undefined : handlePress}
    />
  );
}
