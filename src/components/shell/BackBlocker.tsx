import { useBackHandler } from '../../hooks/useBackHandler';

/** Keeps Android's Back from everything that was mounted earlier. */
export default function BackBlocker(): null {
  useBackHandler(() => undefined);
  return null;
}
