import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const TEMPLATE_SUPERCLASS = ': ReactActivity()';
const LAPWING_SUPERCLASS = ': expo.modules.lapwing.activity.LapwingActivity()';

/** No lifecycle listener sees the activity's requests for a result, which `LapwingActivity` tracks. */
const withLapwingActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const contents = modConfig.modResults.contents.replace(TEMPLATE_SUPERCLASS, LAPWING_SUPERCLASS);
    if (!contents.includes(LAPWING_SUPERCLASS)) {
      throw new Error(`MainActivity does not contain '${TEMPLATE_SUPERCLASS}'`);
    }
    modConfig.modResults.contents = contents;
    return modConfig;
  });

export default withLapwingActivity;
