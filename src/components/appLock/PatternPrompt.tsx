import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import PatternEntry from './PatternEntry';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLockoutMessage } from '../../hooks/useLockoutMessage';
import { usePorts } from '../../hooks/usePorts';
import type { Pattern } from '../../services/appLock/pattern';
import { authenticateWithPattern } from '../../store/appLock/promptThunks';

type Props = {
  packageName: string;
  action: ReactNode;
  /** Called when the keystore could not supply the pattern. */
  onUnavailable: () => void;
};

/** Asks for the pattern of a locked app, with its lockout and haptics. */
export default function PatternPrompt({ packageName, action, onUnavailable }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = usePorts();
  const lockoutMessage = useLockoutMessage('pattern');
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);

  async function submitPattern(pattern: Pattern): Promise<void> {
    setError(null);
    const result = await dispatch(authenticateWithPattern(packageName, pattern));
    haptics.playFeedback(result === 'accepted' ? 'success' : 'error');
    if (result === 'rejected') {
      setError(t('appLock.pattern.wrong'));
      setRejectionCount((count) => count + 1);
    } else if (result === 'unavailable') {
      onUnavailable();
    }
  }

  return (
    <PatternEntry
      error={lockoutMessage ?? error}
      rejectionCount={rejectionCount}
      isDisabled={lockoutMessage !== null}
      action={action}
      onSubmit={submitPattern}
    />
  );
}
