import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Toast from '../Toast';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  openPage: () => Promise<void> | void;
};

/** A button that says so when the phone has no page for it to open. */
export default function SystemPageButton({ openPage, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  async function handlePress(): Promise<void> {
    try {
      await openPage();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      {hasFailed && (
        <Toast message={t('scan.systemPageFailed')} onDismiss={() => setHasFailed(false)} />
      )}
    </>
  );
}
