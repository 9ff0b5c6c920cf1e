const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets always add it, but all notifications here are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** expo-task-manager always adds it, but the tasks here use `location` and `processing`. */
function withoutFetchBackgroundMode(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

module.exports = function withoutUnusedIosCapabilities(config) {
  return withoutPushEntitlement(withoutFetchBackgroundMode(config));
};
