import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From Android 12, `allowBackup="false"` alone does not stop a device-to-device transfer. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/lapwing_data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return modConfig;
  });

export default withBackupExclusion;
