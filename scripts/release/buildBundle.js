const fs = require('node:fs');
const path = require('node:path');
const { OUTPUT_DIRECTORY } = require('./paths');
const { runCommand, runReactNativeCli } = require('./runCommand');

const HERMESC_BY_HOST = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/**
 * Bundles `entryFile` and compiles it to Hermes bytecode, with the options of
 * the Gradle build. Returns the paths of the outputs.
 */
const buildBundle = ({ entryFile, platform, isDebug = false }) => {
  const variant = isDebug ? 'debug' : 'release';
  const directory = path.join(OUTPUT_DIRECTORY, `${platform}-${variant}`);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = path.join(directory, 'index.bundle.map');
  const bytecodePath = path.join(directory, 'index.hbc');
  const assetsDirectory = path.join(directory, 'assets');
  fs.mkdirSync(assetsDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    `--dev=${isDebug}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  runCommand(require.resolve(HERMESC_BY_HOST[process.platform]), [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return { assetsDirectory, bytecodePath, sourceMapPath };
};

module.exports = { buildBundle };
