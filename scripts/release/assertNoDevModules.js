const path = require('node:path');
const { PROJECT_ROOT } = require('./paths');

const RELEASE_ENTRY_PATH = path.join(PROJECT_ROOT, 'index.js');
const DEV_PATH_PREFIX = path.join(PROJECT_ROOT, 'dev', path.sep);

/** Throws if a release source map's `sources` include a module from dev/. */
const assertNoDevModules = ({ sources }) => {
  // Without this, a change in Metro's path format would pass every bundle.
  if (!sources.includes(RELEASE_ENTRY_PATH)) {
    throw new Error(`Source map sources do not include ${RELEASE_ENTRY_PATH}`);
  }

  const devModules = sources.filter(source =>
    source.startsWith(DEV_PATH_PREFIX),
  );
  if (devModules.length > 0) {
    throw new Error(
      `Release bundle includes modules from dev/:\n${devModules.join('\n')}`,
    );
  }
};

module.exports = { assertNoDevModules };
