import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { SensorHost } from './src/platform/sensors';

const services = createPhoneServices();

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(SensorHost)),
);
