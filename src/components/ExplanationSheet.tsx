import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import Button from './Button';
import ListGroup from './ListGroup';
import ListRow from './ListRow';
import type { RowContent } from './RowLayout';

type Props = {
  isVisible: boolean;
  title: string;
  rows: readonly RowContent[];
  /** Replaces the Done button. */
  action?: ReactNode;
  onDismiss: () => void;
};

export default function ExplanationSheet({ rows, action, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
      {action ?? <Button label={t('common.done')} onPress={sheetProps.onDismiss} />}
    </BottomSheet>
  );
}
