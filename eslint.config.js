import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'e2e/**'];

const FORBIDDEN_IMPORTS = {
  dev: {
    regex: '^@village-planner/(dev|tools)|^(\\.\\./)+(dev|tools|bench|e2e)/',
    message: 'Production code must not import development tooling.',
  },
  catalog: {
    regex: '^@village-planner/catalog|^(\\.\\./)+catalog/src/',
    message: 'domain must not import another workspace.',
  },
  mobile: {
    regex: '^@village-planner/mobile|^(\\.\\./)+(apps/)?mobile/',
    message: 'Only dev/ may import the mobile app.',
  },
  server: {
    regex: '^@village-planner/server|^(\\.\\./)+(apps/)?server/',
    message: 'Only dev/ may import the server.',
  },
  react: {
    regex: '^react($|-)',
    message: 'Commands and sync must not depend on React.',
  },
  iconSet: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The package root bundles every icon. Import lucide-react-native/icons/<name>.',
  },
  context: {
    regex: '^react$',
    importNames: ['createContext'],
    message: 'A plain context does not reach sheets. Use createScreenContext from ui/.',
  },
  node: { regex: '^node:', message: 'Node built-ins are unavailable on Hermes and in browsers.' },
};

const APP_SOURCE = 'apps/mobile/src';
const APP_SOURCE_PATH = `${import.meta.dirname}/${APP_SOURCE}`;
const APP_LAYERS = ['app', 'screens', 'features', 'data', 'ui', 'platform', 'i18n'];

/** No file under `target` may import a file under `from`. tools/lint checks for folder cycles. */
const APP_ZONES = [
  ...APP_LAYERS.slice(1).map((layer) => ({
    target: layer,
    from: APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer)),
    message: `Imports point one way: ${APP_LAYERS.join(' > ')}.`,
  })),
  ...readdirSync(`${APP_SOURCE_PATH}/screens`).map((screen) => ({
    target: `screens/${screen}`,
    from: 'screens',
    except: [screen],
    message: 'Only app/ may import a screen. Move the shared module to features/.',
  })),
  { target: 'data', from: 'ui', message: 'data/ must not import ui/.' },
  {
    target: 'data/store',
    from: ['data/backup', 'data/commands', 'data/sync'],
    message: 'The store must not import the modules that depend on it.',
  },
];

const PROPERTIES_MISSING_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'isSubsetOf', 'isSupersetOf'].map(
    (property) => ({ property }),
  ),
  ...Object.entries({
    Intl: ['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'],
    Object: ['groupBy'],
    Map: ['groupBy'],
    crypto: ['randomUUID', 'subtle'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((restriction) => ({ ...restriction, message: 'Hermes may lack this API.' }));

function restrictImports(files, patternNames) {
  const patterns = patternNames.map((name) => FORBIDDEN_IMPORTS[name]);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', '**/.cache/', '**/test-results/']),
  eslint.configs.recommended,
  expoConfig,
  {
    rules: {
      // These rules parse every dependency to repeat checks that the type checker makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{packages,apps,dev,tools,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|TextInput|Switch)$/]:not(:has(JSXAttribute[name.name=/^(aria-label|accessibilityLabel|aria-hidden)$/]))',
          message: 'Every control needs a translated aria-label.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="ScrollView"]:not(:has(JSXSpreadAttribute, JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
          message: 'Without keyboardShouldPersistTaps, the first tap only closes the keyboard.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: [...TEST_FILES, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES] },
  },
  restrictImports(['packages/domain/**'], ['dev', 'catalog', 'mobile', 'server', 'node']),
  restrictImports(['packages/catalog/**'], ['dev', 'mobile', 'server']),
  restrictImports(['apps/server/**'], ['dev', 'mobile']),
  restrictImports(['apps/mobile/**'], ['dev', 'server']),
  restrictImports([`${APP_SOURCE}/**`], ['dev', 'server', 'node', 'iconSet']),
  restrictImports(
    [`${APP_SOURCE}/{features,screens}/**`],
    ['dev', 'server', 'node', 'iconSet', 'context'],
  ),
  restrictImports(
    [`${APP_SOURCE}/data/{commands,sync}/**`],
    ['dev', 'server', 'node', 'iconSet', 'react'],
  ),
  {
    files: [`${APP_SOURCE}/**`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: APP_SOURCE_PATH, zones: APP_ZONES }],
    },
  },
);
