import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import AppShell from './src/components/shell/AppShell';
import { PortsContext } from './src/hooks/usePorts';
import { i18n } from './src/i18n';
import type { Ports } from './src/ports';
import type { AppStore } from './src/store/createStore';

type Props = {
  store: AppStore;
  ports: Ports;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
};

export default function App({ store, ports, onReady }: Props): ReactElement {
  return (
    <StoreProvider store={store}>
      <PortsContext value={ports}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppShell onReady={onReady} />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </PortsContext>
    </StoreProvider>
  );
}
