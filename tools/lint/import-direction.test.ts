import { ESLint } from 'eslint';
import { configs as typescriptConfigs } from 'typescript-eslint';
import { expect, test } from 'vitest';

const RULE_ID = 'import/no-restricted-paths';

const eslint = new ESLint({
  cwd: `${import.meta.dirname}/../..`,
  // The linted files do not exist, so no TypeScript project contains them.
  overrideConfig: typescriptConfigs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId === RULE_ID,
});

async function listViolatedRules(filePath, specifier) {
  const [result] = await eslint.lintText(`import '${specifier}';`, {
    filePath: `apps/mobile/src/${filePath}`,
  });
  return result.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['screens/a/nested/file.ts', '../../../app/routes.ts'],
  ['screens/about/nested/file.ts', '../../settings/SettingsScreen.tsx'],
  ['features/a/b/c/file.ts', '../../../../screens/settings/SettingsScreen.tsx'],
  ['data/sync/nested/file.ts', '../../../features/navigation/routes.ts'],
  ['data/store/nested/file.ts', '../../sync/sync-api.ts'],
  ['data/store/nested/file.ts', '../../../ui/index.ts'],
  ['ui/controls/nested/file.ts', '../../../data/services.ts'],
  ['platform/nested/file.ts', '../../ui/index.ts'],
  ['i18n/en/file.ts', '../../platform/secure-storage'],
])('%s must not import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual([RULE_ID]);
});

test.each([
  ['app/nested/file.ts', '../../screens/settings/SettingsScreen.tsx'],
  ['screens/settings/nested/file.ts', '../SettingsScreen.tsx'],
  ['features/a/b/file.ts', '../../../data/services.ts'],
])('%s may import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual([]);
});
