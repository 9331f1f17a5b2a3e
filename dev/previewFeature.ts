import type { AppStore } from '../src/store/createStore';
import type { FakeDevice } from '../test/fakes/fakeDevice';

export type SimulatorControl =
  | { type: 'button'; label: string; onPress: () => unknown }
  | { type: 'checkbox'; label: string; isChecked: boolean; onChange: (isChecked: boolean) => void }
  /** A text field with a button named `label`. */
  | { type: 'text'; label: string; defaultText: string; onSubmit: (text: string) => unknown };

export interface SimulatorSection {
  title: string;
  status?: string;
  controls: SimulatorControl[];
}

/** What one area of the app contributes to the preview. */
export interface PreviewFeature {
  isAndroidOnly?: boolean;
  /** Fills the phone before the app is installed, for example with other apps or photos. */
  setUpDevice?: (device: FakeDevice) => void | Promise<void>;
  /** Uses an onboarded, unlocked app. What it stores is the demo data. */
  addDemoData?: (device: FakeDevice, store: AppStore) => void | Promise<void>;
  /** Called several times a second, so that the panel shows the current state of `device`. */
  getSimulatorSections?: (device: FakeDevice) => SimulatorSection[];
}
