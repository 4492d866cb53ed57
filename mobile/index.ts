import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { requireHttpsApiUrl } from '@/config/apiUrl';
import { createCrashlyticsReporter } from '@/services/crashlytics';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices(apiUrl, createCrashlyticsReporter());

registerRootComponent(() => createElement(App, { services }));
