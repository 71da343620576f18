// Runs the steps of a release build that need neither Xcode nor the Android SDK.

const fs = require('node:fs');
const { assertNoDevModules } = require('./release/assertNoDevModules');
const { buildBundle } = require('./release/buildBundle');
const { checkAndroidSize } = require('./release/checkAndroidSize');
const { checkNativeProjects } = require('./release/checkNativeProjects');
const { OUTPUT_DIRECTORY } = require('./release/paths');

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

checkNativeProjects();

const iosBundle = buildBundle({ entryFile: 'index.js', platform: 'ios' });
const androidBundle = buildBundle({
  entryFile: 'index.js',
  platform: 'android',
});
buildBundle({ entryFile: 'dev/index.js', platform: 'android', isDebug: true });

for (const { sourceMapPath } of [iosBundle, androidBundle]) {
  assertNoDevModules(JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')));
}
checkAndroidSize(androidBundle);
