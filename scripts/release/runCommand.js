const { execFileSync } = require('node:child_process');
const { PROJECT_ROOT } = require('./paths');

/**
 * Runs `executable` in the project root and throws if it fails. With `stdout`
 * set to 'pipe', it returns the output instead of printing it.
 */
const runCommand = (executable, args, { stdout = 'inherit' } = {}) =>
  execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', stdout, 'inherit'],
  });

const runReactNativeCli = (args, options) =>
  runCommand(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    options,
  );

module.exports = { runCommand, runReactNativeCli };
