const { spawnSync } = require('node:child_process');

/** Lints `source` as the content of `filePath`, and returns the violated rules. */
const listViolatedRules = (filePath, source) => {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', `--stdin-filename=${filePath}`],
    { input: source },
  );
  return JSON.parse(stdout)[0].messages.map(message => message.ruleId);
};

test('rejects an import from a higher layer', () => {
  const rules = listViolatedRules(
    'src/features/missions/components/QuotaTag.js',
    "export { MissionHqScreen } from '../../hq/screens/MissionHqScreen';\n",
  );

  expect(rules).toContain('import/no-restricted-paths');
});

test('rejects a cycle within one directory', () => {
  const rules = listViolatedRules(
    'src/domain/calendar/periods.js',
    "export { getWeek } from './weeks';\n",
  );

  expect(rules).toEqual(['import/no-cycle']);
});
