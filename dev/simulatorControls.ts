import type { SimulatorControl } from './previewFeature';

const POLL_INTERVAL_MS = 40;

export function createButton(label: string, onPress: () => unknown): SimulatorControl {
  return { type: 'button', label, onPress };
}

/** Returns a checkbox that is bound to `target[key]`. */
export function createCheckbox<Key extends string>(
  label: string,
  target: Record<NoInfer<Key>, boolean>,
  key: Key,
): SimulatorControl {
  const onChange = (isChecked: boolean): boolean => (target[key] = isChecked);
  return { type: 'checkbox', label, isChecked: target[key], onChange };
}

/** Suspends a fake's operation for as long as a checkbox is checked. */
export async function waitWhile(isChecked: () => boolean): Promise<void> {
  while (isChecked()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
