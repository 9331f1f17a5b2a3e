import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import type { SignatureList } from '../../ports/signatures';
import { getListDateMs } from '../../services/signatures/signatureSchemas';
import { loadSignatureList } from '../../store/signatures/signatureThunks';
import { formatDate } from '../../utils/formatTime';
import { logError } from '../../utils/logError';
import AppText from '../AppText';

export default function ThreatListNote(): ReactElement | null {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [list, setList] = useState<SignatureList | null>(null);

  useEffect(() => {
    dispatch(loadSignatureList()).then(setList, logError);
  }, [dispatch]);

  if (list === null) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" isMuted isCentered>
        {t('scan.threatList', {
          date: formatDate(getListDateMs(list.listVersion)),
          count: list.entryCount,
          formattedCount: list.entryCount.toLocaleString(i18n.language),
        })}
      </AppText>
      <AppText variant="caption" isMuted isCentered>
        {t('scan.threatListCredit')}
      </AppText>
    </>
  );
}
