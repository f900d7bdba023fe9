import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, Fragment } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { SensorHost } from './src/platform/sensors';

void SplashScreen.preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services, onReady: SplashScreen.hide }),
    createElement(SensorHost),
  ),
);
