import '@expo/metro-runtime';

import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  void require('./browser/start-in-browser').startInBrowser();
}
