import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

// App hides the splash screen once its first screen is ready.
void preventAutoHideAsync();

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
registerRootComponent(() => createElement(App, { services }));
