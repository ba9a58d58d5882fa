import configPlugins from 'expo/config-plugins.js';

/** Raises the limit of AsyncStorage on Android from 6 MB to `megabytes`. */
export default function withStorageLimit(appConfig, { megabytes }) {
  return configPlugins.withGradleProperties(appConfig, (config) => {
    const { updateAndroidBuildProperty } = configPlugins.AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(config.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return config;
  });
}
