const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Reminders are local, yet expo-notifications always adds the push entitlement and
 * expo-task-manager background fetch. Neither has an option to leave it out.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (info) => {
    delete info.modResults.UIBackgroundModes;
    return info;
  });
};
