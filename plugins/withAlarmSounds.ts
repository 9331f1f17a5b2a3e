import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** AlarmSound.kt builds a resource name from this prefix and a sound id. */
const RESOURCE_PREFIX = 'lapwing_sound_';

/** No code refers to the sounds through `R`, so resource shrinking would remove them. */
const KEEP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/${RESOURCE_PREFIX}*" />
`;

/** Copies the built-in sounds to Android's raw resources, where Kotlin plays them without JavaScript. */
const withAlarmSounds: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const soundDirectory = join(projectRoot, 'assets/sounds');
      const rawDirectory = join(platformProjectRoot, 'app/src/main/res/raw');
      await mkdir(rawDirectory, { recursive: true });
      const fileNames = (await readdir(soundDirectory)).filter((name) => name.endsWith('.wav'));
      for (const fileName of fileNames) {
        await copyFile(
          join(soundDirectory, fileName),
          join(rawDirectory, RESOURCE_PREFIX + fileName),
        );
      }
      // The bundler writes its own keep.xml, which would replace a file of the same name.
      await writeFile(join(rawDirectory, 'lapwing_keep.xml'), KEEP_RULES);
      return modConfig;
    },
  ]);

export default withAlarmSounds;
