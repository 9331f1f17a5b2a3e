import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.READ_MEDIA_IMAGES';

/**
 * expo-screen-capture declares this permission with `maxSdkVersion="33"`. Gradle would merge that
 * limit into the app's declaration, and the vault could list no photo on Android 14 or later.
 */
const withPhotoPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': PERMISSION_NAME, 'tools:node': 'replace' } },
    ];
    return modConfig;
  });

export default withPhotoPermission;
