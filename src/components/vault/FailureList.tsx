import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransferReport } from '../../store/vault/vaultSession';
import AppText from '../AppText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

type Props = { report: TransferReport };

/** The list is not virtualized, and a full disk fails every remaining file. */
const MAX_ROW_COUNT = 50;

export default function FailureList({ report }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { kind, failures, fatalReason } = report;
  if (fatalReason) {
    return <AppText isMuted>{t(`vault.reasons.${fatalReason}`)}</AppText>;
  }
  if (failures.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t(`vault.failed.${kind}`)} />
      <ListGroup>
        {failures.slice(0, MAX_ROW_COUNT).map(({ name, reason }, index) => (
          <ListRow
            key={index}
            icon="alert-circle-outline"
            tone="dangerous"
            title={name}
            subtitle={t(`vault.reasons.${reason}`)}
          />
        ))}
      </ListGroup>
      {failures.length > MAX_ROW_COUNT && (
        <AppText variant="caption" isMuted isCentered>
          {t('vault.failed.more', { count: failures.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </>
  );
}
