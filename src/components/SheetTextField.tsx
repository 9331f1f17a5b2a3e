import { useState, type ComponentProps, type ReactElement } from 'react';

import TextField from './TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'value' | 'defaultValue' | 'onChangeText'> & {
  initialText: string;
  onChangeText: (text: string) => void;
};

/**
 * Holds its own text. A sheet's portal delivers props one render late, and a late `value` makes the
 * native field revert the keystroke and move its cursor.
 */
export default function SheetTextField({
  initialText,
  onChangeText,
  ...fieldProps
}: Props): ReactElement {
  const [text, setText] = useState(initialText);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return <TextField {...fieldProps} value={text} onChangeText={changeText} />;
}
