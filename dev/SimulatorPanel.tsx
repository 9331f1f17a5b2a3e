import { useEffect, useReducer, type ReactElement } from 'react';

import { DEMO_PIN } from './demoPin';
import { getPreviewFeatures } from './previewFeatures';
import SimulatorInput from './SimulatorInput';
import type { FakeDevice } from '../test/fakes/fakeDevice';

type Props = { device: FakeDevice; onRestartApp: () => void };

const REFRESH_INTERVAL_MS = 250;
const EXPANDED_SECTION_COUNT = 2;

export default function SimulatorPanel({ device, onRestartApp }: Props): ReactElement {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const sections = getPreviewFeatures(device).flatMap(
    (feature) => feature.getSimulatorSections?.(device) ?? [],
  );

  return (
    <div onChange={requestRender}>
      <h1>Phone simulator</h1>
      <p>
        <a href="/">Fresh install</a> · <a href="/?data=demo">Demo data</a> (PIN {DEMO_PIN}) ·{' '}
        <a href="/?data=demo&os=ios">Demo data on iOS</a>
      </p>
      <p>
        <button onClick={onRestartApp}>Restart the app’s process</button>
      </p>
      {sections.map(({ title, status, controls }, index) => (
        <details key={title} open={index < EXPANDED_SECTION_COUNT}>
          <summary>{title}</summary>
          {status && <p>{status}</p>}
          <div className="controls">
            {controls.map((control) => (
              <SimulatorInput key={control.label} control={control} />
            ))}
          </div>
        </details>
      ))}
    </div>
  );
}
