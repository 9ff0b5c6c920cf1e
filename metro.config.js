const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
// Release bundles inline these variables, but Metro's cache ignores them. Without this, a release
// could reuse the placeholder API address of `npm run check:native`.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
