const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes iOS entitlements that other plugins add. Plugins' changes apply last to first, so list this one first. */
module.exports = (config, names) =>
  withEntitlementsPlist(config, (mod) => {
    for (const name of names) delete mod.modResults[name];
    return mod;
  });
