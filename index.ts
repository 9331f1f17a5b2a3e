import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type * as AppModule from './App';
import { createAndroidPorts } from './src/adapters/android';
import { createIosPorts } from './src/adapters/ios';
import { createStore } from './src/store/createStore';

const ports = Platform.OS === 'ios' ? createIosPorts() : createAndroidPorts();
const store = createStore(ports);

// At module scope, because Android's service runs this file with no screen mounted.
void store.startListeners();

/** Evaluates the screens at the first render, so that a start with no screen rings without them. */
function Root(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an import eagerly.
  const { default: App } = require('./App') as typeof AppModule;
  return createElement(App, { store, ports, onReady: SplashScreen.hide });
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
