const path = require('node:path');
const { assertNoDevModules } = require('./assertNoDevModules');
const { PROJECT_ROOT } = require('./paths');

const buildSourceMap = (...relativePaths) => ({
  sources: relativePaths.map(source => path.join(PROJECT_ROOT, source)),
});

test('names a bundled module from dev/', () => {
  const sourceMap = buildSourceMap('index.js', 'dev/billing.fake.js');

  expect(() => assertNoDevModules(sourceMap)).toThrow('billing.fake.js');
});

test.each(['device.js', 'node_modules/library/dev/index.js'])(
  'accepts %s, which is outside dev/',
  source => {
    const sourceMap = buildSourceMap('index.js', source);

    expect(() => assertNoDevModules(sourceMap)).not.toThrow();
  },
);

test('rejects a source map whose paths are not absolute', () => {
  const sourceMap = { sources: ['index.js', 'dev/billing.fake.js'] };

  expect(() => assertNoDevModules(sourceMap)).toThrow('do not include');
});
