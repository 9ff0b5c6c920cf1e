/* eslint-disable @typescript-eslint/no-require-imports -- Each branch loads modules that crash on the other platform. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { DevEnvironment } from './dev-environment';

function registerApp(environment: DevEnvironment): void {
  const { DevRoot } = require('./dev-root');
  registerRootComponent(() => <DevRoot environment={environment} />);
}

if (Platform.OS === 'web') {
  // Skia must be loaded before any module that draws a chart is evaluated.
  const { LoadSkiaWeb } = require('@shopify/react-native-skia/lib/module/web');
  LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(() =>
    registerApp(require('./browser/create-browser-environment').createBrowserEnvironment()),
  );
} else {
  registerApp(require('./create-phone-environment').createPhoneEnvironment());
}
