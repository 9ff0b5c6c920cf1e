import { Platform } from 'react-native';

import { GoogleRouteMap } from './google-route-map';

/** Returns the Google map if this platform's build has an API key, or else null. */
export function getPhoneRouteMap(): typeof GoogleRouteMap | null {
  const apiKey = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  });
  return apiKey ? GoogleRouteMap : null;
}
