const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds the push entitlement, which local reminders do not need.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
