import { createRoot } from 'react-dom/client';

import { connectBrowserAudio } from './browserAudio';
import { chooseBrowserFiles } from './browserFilePicker';
import { installDemoData } from './demoData';
import { getPreviewFeatures } from './previewFeatures';
import SimulatorPanel from './SimulatorPanel';
import App from '../App';
import { createStore } from '../src/store/createStore';
import { createFakeDevice, startFakeProcess, type FakeDevice } from '../test/fakes/fakeDevice';
import type { FakeProcess } from '../test/fakes/fakeProcess';
import { createWebCryptography } from '../test/fakes/webCryptography';

const TICK_INTERVAL_MS = 100;

interface PhoneOptions {
  appElement: HTMLElement;
  simulatorElement: HTMLElement;
  /**
   * `data=demo` installs the demo data. `os=ios` leaves out the ports that iOS lacks.
   * `clock=manual` starts at a fixed date, and only the simulator advances the time.
   */
  parameters: URLSearchParams;
}

function isClockManual(parameters: URLSearchParams): boolean {
  return parameters.get('clock') === 'manual';
}

async function createPreviewDevice(parameters: URLSearchParams): Promise<FakeDevice> {
  const platform = parameters.get('os') === 'ios' ? 'ios' : 'android';
  const device = createFakeDevice(createWebCryptography(), platform);
  if (!isClockManual(parameters)) {
    device.clock.wallTimeMs = Date.now();
  }
  for (const feature of getPreviewFeatures(device)) {
    await feature.setUpDevice?.(device);
  }
  if (parameters.get('data') === 'demo') {
    await installDemoData(device);
  } else {
    device.permissions.denyAll();
  }
  device.documentPicker.chooseDocuments = chooseBrowserFiles;
  return device;
}

export async function startPhone({
  appElement,
  simulatorElement,
  parameters,
}: PhoneOptions): Promise<void> {
  const device = await createPreviewDevice(parameters);
  const appRoot = createRoot(appElement);
  let appProcess: FakeProcess | null = null;
  let processCount = 0;

  function restartApp(): void {
    appProcess?.endProcess();
    appProcess = startFakeProcess(device);
    processCount += 1;
    const store = createStore(appProcess.ports);
    void store.startListeners();
    appRoot.render(<App key={processCount} store={store} ports={appProcess.ports} />);
  }

  restartApp();
  connectBrowserAudio(device);
  if (!isClockManual(parameters)) {
    setInterval(() => void device.clock.advanceTime(TICK_INTERVAL_MS), TICK_INTERVAL_MS);
  }
  // The frame can reload while the outer page stays, so each load gets a new container.
  const panelElement = simulatorElement.ownerDocument.createElement('div');
  simulatorElement.replaceChildren(panelElement);
  createRoot(panelElement).render(<SimulatorPanel device={device} onRestartApp={restartApp} />);
}
