import { type ConfigPlugin, withAppBuildGradle, withXcodeProject } from 'expo/config-plugins';

const STEP_NAME = 'checkSignatureFeeds';
const SCRIPT_PATH = 'scripts/signatures/check.ts';

const GRADLE_TASK = `
tasks.register("${STEP_NAME}", Exec) {
    workingDir = rootDir.parentFile
    commandLine "node", "--import", "tsx", "${SCRIPT_PATH}"
}
tasks.matching { it.name == "preReleaseBuild" }.configureEach { dependsOn "${STEP_NAME}" }
`;

/** Xcode has no shell profile, so React Native's environment files locate Node. */
const XCODE_SCRIPT = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  '. "$SRCROOT/.xcode.env"',
  'if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi',
  `cd "$SRCROOT/.." && "$NODE_BINARY" --import tsx ${SCRIPT_PATH}`,
].join('; ');

const XCODE_PHASE_TYPE = 'PBXShellScriptBuildPhase';

/** The methods used here; the `xcode` package has no type declarations. */
interface XcodeProject {
  pbxItemByComment(name: string, type: string): object | null;
  addBuildPhase(files: [], type: string, name: string, target: null, options: object): void;
}

const withGradleTask: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(STEP_NAME)) {
      modConfig.modResults.contents += GRADLE_TASK;
    }
    return modConfig;
  });

const withXcodePhase: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    if (project.pbxItemByComment(STEP_NAME, XCODE_PHASE_TYPE) === null) {
      const options = { shellPath: '/bin/sh', shellScript: XCODE_SCRIPT };
      project.addBuildPhase([], XCODE_PHASE_TYPE, STEP_NAME, null, options);
    }
    return modConfig;
  });

/** Fails a release build whose signature list lacks the feeds, however the build was started. */
const withFeedCheck: ConfigPlugin = (config) => withXcodePhase(withGradleTask(config));

export default withFeedCheck;
