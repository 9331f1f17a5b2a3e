import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackHandler } from '../../hooks/useBackHandler';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';

type Props = { selectedCount: number; onSelectAll: () => void; onClose: () => void };

export default function SelectionHeader({
  selectedCount,
  onSelectAll,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  useBackHandler(onClose);
  return (
    <ScreenHeader
      title={t('vault.selection.count', { count: selectedCount })}
      subtitle={t('vault.title')}
      leading={<IconButton icon="close" label={t('vault.selection.end')} onPress={onClose} />}
      trailing={
        <IconButton
          icon="checkmark-done"
          label={t('vault.selection.selectAll')}
          onPress={onSelectAll}
        />
      }
    />
  );
}
