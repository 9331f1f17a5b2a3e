import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from './icons';
import { paperThemes } from './paperTheme';
import Icon from '../components/Icon';

type Props = {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export default function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = paperThemes[appearance === 'system' ? systemAppearance : appearance];
  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
