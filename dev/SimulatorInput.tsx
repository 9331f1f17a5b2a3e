import { useState, type ReactElement } from 'react';

import type { SimulatorControl } from './previewFeature';

type Props = { control: SimulatorControl };

export default function SimulatorInput({ control }: Props): ReactElement {
  const [text, setText] = useState(control.type === 'text' ? control.defaultText : '');
  switch (control.type) {
    case 'button':
      return <button onClick={() => control.onPress()}>{control.label}</button>;
    case 'checkbox':
      return (
        <label>
          <input
            type="checkbox"
            checked={control.isChecked}
            onChange={(event) => control.onChange(event.target.checked)}
          />
          {control.label}
        </label>
      );
    case 'text':
      return (
        <form action={() => void control.onSubmit(text)}>
          <input
            type="text"
            aria-label={control.label}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <button>{control.label}</button>
        </form>
      );
  }
}
