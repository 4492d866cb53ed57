import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createCrashlyticsReporter } from '@/services/crashlytics';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}
const services = createNativeServices(apiUrl, createCrashlyticsReporter());

registerRootComponent(() => createElement(App, { services }));
