/** Packages that publish ES modules or untranspiled sources, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@ark',
  'ark',
  '@formatjs',
  '@gorhom',
  'jose',
  'lucide-react-native',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const createTransformer = ({ supportsReactCompiler }) => [
    babelJest,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, supportsReactCompiler },
      // Metro turns import() into require() in a phone's bundle. This plugin does the same for Jest.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // `*.test.ts` files run under vitest.
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/src/app/test-support/mock-native-modules.ts',
      '<rootDir>/src/app/test-support/remove-non-hermes-apis.ts',
    ],
    // As in Metro, the React Compiler runs on the app's code and not on its dependencies.
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': createTransformer({ supportsReactCompiler: false }),
      '\\.m?[jt]sx?$': createTransformer({ supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transpiles the app.
  testTimeout: 300_000,
  // After the last test, nested shared queries end one level a second.
  openHandlesTimeout: 10_000,
};
