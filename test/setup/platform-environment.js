const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv').default;

module.exports = require('./with-host-globals')(SkiaEnvironment);
