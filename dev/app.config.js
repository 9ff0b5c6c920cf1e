const { expo } = require('../app.json');

// The native project is generated from the root configuration. This one only serves JavaScript.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  // The CLI needs the identifiers to open the installed development build.
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
