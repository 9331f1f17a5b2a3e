import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_STATUS_TONES, describeReason, REASON_ICONS } from './describeApp';
import IconLine from './IconLine';
import IgnoreAppButton from './IgnoreAppButton';
import RemoveAppButton from './RemoveAppButton';
import { getAppStatus, type AppResult } from '../../services/scan/appResult';
import { ROW_PADDING, spacing } from '../../theme/spacing';
import { formatDate } from '../../utils/formatTime';
import AppIcon from '../AppIcon';
import Badge from '../Badge';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';

type Props = { result: AppResult; onOpen?: () => void };

export default function AppResultCard({ result, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { packageName, label, isSystemApp, installedAtMs, reasons, verdict } = result;
  const status = getAppStatus(result);
  return (
    <Card tone={status === 'dangerous' ? 'dangerous' : 'neutral'} style={styles.card}>
      <ListRow
        leading={<AppIcon packageName={packageName} label={label} />}
        title={label}
        subtitle={
          isSystemApp
            ? t('scan.apps.preinstalled')
            : t('scan.apps.installed', { date: formatDate(installedAtMs) })
        }
        trailing={<Badge label={t(`scan.badges.${status}`)} tone={APP_STATUS_TONES[status]} />}
        onPress={onOpen}
      />
      <View style={styles.body}>
        <View style={styles.reasons}>
          {reasons.map((reason, index) => (
            <IconLine
              key={index}
              icon={REASON_ICONS[reason.kind]}
              text={describeReason(reason, t)}
            />
          ))}
          {reasons.length === 0 && (
            <IconLine icon="checkmark-circle-outline" text={t('scan.apps.nothingFound')} />
          )}
          {status === 'ignored' && (
            <IconLine icon="remove-circle-outline" text={t('scan.apps.ignoredHint')} />
          )}
        </View>
        {(verdict !== 'safe' || !isSystemApp) && (
          <ButtonRow>
            {verdict !== 'safe' && <IgnoreAppButton result={result} />}
            <RemoveAppButton result={result} />
          </ButtonRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.tiny, gap: 0, overflow: 'hidden' },
  body: { paddingHorizontal: ROW_PADDING, paddingBottom: spacing.medium, gap: spacing.small },
  reasons: { gap: spacing.tiny },
});
