import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { App } from '@/App';
import { SystemNavigationBar } from '@/components/layout/SystemNavigationBar';
import { requireHttpsApiUrl } from '@/config/apiUrl';
import { createCrashlyticsReporter } from '@/services/crashlytics';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices(apiUrl, createCrashlyticsReporter());

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(SystemNavigationBar)),
);
