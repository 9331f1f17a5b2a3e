import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import App from './App';
import { createAndroidPorts } from './src/adapters/android';
import { createIosPorts } from './src/adapters/ios';
import { createStore } from './src/store/createStore';

const ports = Platform.OS === 'ios' ? createIosPorts() : createAndroidPorts();
const store = createStore(ports);

// At module scope, because Android's service runs this file with no screen mounted.
void store.startListeners();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { store, ports, onReady: SplashScreen.hide }));
