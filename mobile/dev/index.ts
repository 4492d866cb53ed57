import { App } from '@/App';
import { createNativeServices } from '@/services/nativeServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browserServices';
import { fakeReporter } from './fakeReporter';
import { localNotifications } from './localNotifications';

const isBrowser = Platform.OS === 'web';
// By default the API runs on the machine that serves the bundle. End-to-end tests store their own address.
const bundlerHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const storedApiUrl = isBrowser ? localStorage.getItem('apiUrl') : null;
const nativeServices = createNativeServices(
  storedApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:8080`,
  fakeReporter,
);
const services = isBrowser
  ? createBrowserServices(nativeServices)
  : { ...nativeServices, notifications: localNotifications };

registerRootComponent(() => createElement(App, { services }));
