import configPlugins from 'expo/config-plugins.js';

/** Removes `aps-environment`, which local notifications do not need and a free Apple account cannot sign. */
export default function withoutPushEntitlement(appConfig) {
  return configPlugins.withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
}
