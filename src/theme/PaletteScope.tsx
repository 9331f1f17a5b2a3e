import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { paperThemes } from './paperTheme';

type Props = {
  paletteName: 'alarm' | 'dark';
  children: ReactNode;
};

/** Overrides the palette of `children`, including the sheets and dialogs that they open. */
export default function PaletteScope({ paletteName, children }: Props): ReactElement {
  return <PaperThemeProvider theme={paperThemes[paletteName]}>{children}</PaperThemeProvider>;
}
