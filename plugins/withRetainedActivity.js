import configPlugins from 'expo/config-plugins.js';

const HANDLED_CHANGES = ['density', 'fontScale', 'layoutDirection', 'locale'];

/** Keeps Android's main activity through HANDLED_CHANGES. In a recreated one, the photo picker cannot launch. */
export default function withRetainedActivity(appConfig) {
  return configPlugins.withAndroidManifest(appConfig, (config) => {
    const attributes = configPlugins.AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...HANDLED_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return config;
  });
}
