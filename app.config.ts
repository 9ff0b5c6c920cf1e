// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { parseApiUrl } from './lib/api/api-url';
import { PALETTES } from './lib/theme';
import { WIDGET_PLUGINS } from './widgets/plugin-config';

type PluginList = NonNullable<ExpoConfig['plugins']>;

const NOTIFICATION_ICON = './assets/notification-icon.png';

const BUILD_PROPERTIES = {
  // Health Connect's client library requires Android 8.
  android: { minSdkVersion: 26 },
  // An app built with Xcode 27 crashes at launch without the scene life cycle.
  ios: { enableSceneSupport: true },
};

const USAGE_TEXTS = {
  motion: 'Paceful counts your steps with the motion sensor. They stay on this phone.',
  health:
    'Paceful reads your step count, so that steps from your watch count too. They stay on this phone.',
  location:
    'Paceful uses your location during a walk to draw your route and measure your distance and pace. The route stays on this phone.',
};

const APPEARANCE_PLUGINS: PluginList = [
  'expo-font',
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: PALETTES.light.background,
      dark: { image: './assets/splash-icon-dark.png', backgroundColor: PALETTES.dark.background },
    },
  ],
];

const STEP_PLUGINS: PluginList = [
  ['expo-sensors', { motionPermission: USAGE_TEXTS.motion }],
  'react-native-health-connect',
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription: USAGE_TEXTS.health,
      NSHealthUpdateUsageDescription: false,
      background: false,
    },
  ],
  'expo-background-task',
];

const WALK_PLUGINS: PluginList = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: USAGE_TEXTS.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: USAGE_TEXTS.motion,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  // Background playback would add an Android media service that voice cues do not use.
  // app.json declares the iOS audio background mode instead.
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'react-native-maps',
    {
      androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    },
  ],
];

/** Xcode's Debug configuration bundles the widget's runtime with NODE_ENV set to production too. */
function isReleaseBuild(): boolean {
  return process.env.NODE_ENV === 'production' && process.env.CONFIGURATION !== 'Debug';
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (isReleaseBuild()) parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requiresHttps: true });
  return {
    ...config,
    plugins: [
      // Mods run in reverse order, so this one sees what all the others added.
      './plugins/without-unused-ios-capabilities',
      './plugins/with-data-extraction-rules',
      ['expo-build-properties', BUILD_PROPERTIES],
      ['expo-router', { sitemap: false }],
      // All text is English, and a mirrored layout would separate chart labels from their bars.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      ['expo-notifications', { icon: NOTIFICATION_ICON, color: PALETTES.light.steps }],
      ...APPEARANCE_PLUGINS,
      ...STEP_PLUGINS,
      ...WALK_PLUGINS,
      ...WIDGET_PLUGINS,
    ],
  };
}
