// The dev entry point in the browser. A phone's is index.native.tsx.
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

/* eslint-disable @typescript-eslint/no-require-imports -- Skia must load before any chart module is evaluated. */
void LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(() => {
  const { createBrowserEnvironment } = require('./browser/create-browser-environment');
  const { DevRoot } = require('./dev-root');
  const environment = createBrowserEnvironment();
  registerRootComponent(() => <DevRoot environment={environment} />);
});
