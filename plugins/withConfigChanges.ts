import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

export const HANDLED_CONFIG_CHANGES = ['fontScale', 'density', 'locale', 'layoutDirection'];

/** Recreating the activity breaks Expo's pickers until the process restarts. */
const withConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const existingChanges = activity.$['android:configChanges']?.split('|') ?? [];
    const allChanges = new Set([...existingChanges, ...HANDLED_CONFIG_CHANGES]);
    activity.$['android:configChanges'] = [...allChanges].join('|');
    return modConfig;
  });

export default withConfigChanges;
