const path = require('node:path');
const { OUTPUT_DIRECTORY, PROJECT_ROOT } = require('./paths');
const { runCommand, runReactNativeCli } = require('./runCommand');

/** Runs autolinking and codegen, the native build steps that need no SDK. */
const checkNativeProjects = () => {
  const config = JSON.parse(runReactNativeCli(['config'], { stdout: 'pipe' }));
  for (const platform of ['android', 'ios']) {
    if (!config.project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
  }

  runCommand(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
};

module.exports = { checkNativeProjects };
