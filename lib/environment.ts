import { Platform } from 'react-native';

import { parseApiUrl } from './api/api-url';

// Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles the app.

export interface Environment {
  apiUrl: string;
  hasMapKey: boolean;
}

/** Returns the settings of the production entry point, or throws if they are invalid. */
export function readEnvironment(): Environment {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requiresHttps: !__DEV__ }),
    hasMapKey: hasMapKey(),
  };
}

/** Returns whether this platform has a Google Maps key. Mounting a map without one crashes. */
export function hasMapKey(): boolean {
  return Boolean(
    Platform.select({
      android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    }),
  );
}
