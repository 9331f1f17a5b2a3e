import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { flushPromises, type TestApp } from './startApp';
import App from '../../App';

/** The tab navigator updates its state this long after a transition ends. */
const TAB_UPDATE_DELAY_MS = 32;

/** Runs a device event or clock advance, and waits until the screens have caught up. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of the render above can start more work.
  await act(flushPromises);
}

/** Mounts the real screens on `app`. */
export async function renderApp(app: TestApp) {
  render(<App store={app.store} ports={app.ports} />);
  await runAndSettle();
  return app;
}

async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function pressSwitch(name: string | RegExp) {
  return pressByRole('switch', name);
}

export function pressRadio(name: string | RegExp) {
  return pressByRole('radio', name);
}

export async function openTab(name: string) {
  await pressByRole('tab', name);
  // The first timeout outlasts the mocked transition. Timers fire in order, even on a slow machine.
  await act(() => setTimeout(TAB_UPDATE_DELAY_MS));
  await act(() => setTimeout(TAB_UPDATE_DELAY_MS));
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    fireEvent.press(screen.getByLabelText(digit));
  }
  await pressButton('Confirm');
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}
