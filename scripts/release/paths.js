const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/release');

module.exports = { OUTPUT_DIRECTORY, PROJECT_ROOT };
