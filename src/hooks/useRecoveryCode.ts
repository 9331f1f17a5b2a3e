import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { loadRecoveryCode, replaceRecoveryCode } from '../store/session/recoveryThunks';
import { selectIsUnlocked } from '../store/session/sessionSlice';

interface CodeResult {
  /** Null while it is loading, and after a failure. */
  code: string | null;
  hasFailed: boolean;
}

export interface RecoveryCodeState extends CodeResult {
  reloadCode: () => void;
  replaceCode: () => void;
}

function settleRequest(request: Promise<string>): Promise<CodeResult> {
  return request.then(
    (code) => ({ code, hasFailed: false }),
    () => ({ code: null, hasFailed: true }),
  );
}

export function useRecoveryCode(): RecoveryCodeState {
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [result, setResult] = useState<CodeResult>({ code: null, hasFailed: false });
  useEffect(() => {
    if (isUnlocked) {
      void settleRequest(dispatch(loadRecoveryCode())).then(setResult);
    }
  }, [dispatch, isUnlocked]);
  return {
    ...result,
    reloadCode: () => void settleRequest(dispatch(loadRecoveryCode())).then(setResult),
    replaceCode: () => void settleRequest(dispatch(replaceRecoveryCode())).then(setResult),
  };
}
