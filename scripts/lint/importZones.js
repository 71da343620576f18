const path = require('node:path');

/** The directories of `src/`, from the top. Each imports only from those after it. */
const LAYERS = [
  'bootstrap',
  'navigation',
  'features/hq',
  'features/settings',
  'features/legal',
  'features/progress',
  'features/sitrep',
  'features/estimate',
  'features/coach',
  'features/profile-review',
  'features/ai-request',
  'features/funnel',
  'features/missions',
  'features/match-log',
  'features/notifications',
  'features/billing',
  'components',
  'hooks',
  'store',
  'text',
  'services',
  'constants',
  'domain/benchmark-sharing',
  'domain/coach',
  'domain/redaction',
  'domain/profile-review',
  'domain/billing',
  'domain/sitreps',
  'domain/progress',
  'domain/missions',
  'domain/match-lists',
  'domain/diagnosis',
  'domain/estimate',
  'domain/funnel',
  'domain/matches',
  'domain/calendar',
  'domain/common',
];

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** The `zones` option of ESLint's `import/no-restricted-paths`. */
exports.importZones = LAYERS.map((layer, index) => ({
  target: path.join(SOURCE_DIRECTORY, layer),
  from: SOURCE_DIRECTORY,
  except: LAYERS.slice(index),
  message: `${layer} imports only from the layers after it in scripts/lint/importZones.js.`,
}));
