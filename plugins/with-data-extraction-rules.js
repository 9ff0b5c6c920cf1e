const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Applies the backup rules in modules/privacy, which Android 12 and later read. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
