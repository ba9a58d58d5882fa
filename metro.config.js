import { getDefaultConfig } from 'expo/metro-config.js';

// Metro's cache ignores inlined variables, so a build would otherwise keep the previous build's address.
export default {
  ...getDefaultConfig(import.meta.dirname),
  cacheVersion: `api ${process.env.EXPO_PUBLIC_API_URL}`,
};
