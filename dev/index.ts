import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './dev-app';
import { createBrowserEnvironment, createPhoneEnvironment } from './dev-environment';

const environmentPromise =
  Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();

registerRootComponent(() => createElement(DevApp, { environmentPromise }));
