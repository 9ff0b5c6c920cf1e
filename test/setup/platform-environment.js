const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv');

module.exports = require('./with-host-globals')(SkiaEnvironment);
