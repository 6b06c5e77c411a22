const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what installed libraries claim on iOS and the app never uses: expo-notifications' push
 * entitlement, which a free Apple account cannot sign, and expo-task-manager's background fetch.
 * Expo runs the plugin listed first last, so list this one first.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });
};
