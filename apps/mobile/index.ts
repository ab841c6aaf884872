import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createAppRuntime } from './src/application/runtime';
import { DEVICE_COMPONENTS } from './src/components/native/adapters';
import { createDeviceServices } from './src/createDeviceServices';

// app.config.ts has checked the address at build time.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
const runtime = createAppRuntime(createDeviceServices(apiUrl));

registerRootComponent(() => createElement(App, { runtime, nativeComponents: DEVICE_COMPONENTS }));
