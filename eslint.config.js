const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const NO_DEV = { regex: '(^|/)dev/', message: 'Only tests and benchmarks import dev/.' };
const NO_FUNCTIONS = { regex: '^@/functions/', message: 'The app calls the functions through endpoints.' };
const NO_FIREBASE = { regex: '^@?firebase(-|/|$)', message: 'Only src/lib/firebase imports Firebase.' };
const NO_ROUTES = { regex: '^(@|\\.\\.)(/\\.\\.)*/app/', message: 'Nothing imports a route.' };
const NO_COMPONENTS = { regex: '/components/', message: 'src/lib must not import components.' };
const NO_FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-native|@tanstack|@sentry|zustand$)',
  message: 'model and sync are pure: pass platform services in as parameters.',
};
const ONLY_MODEL = { regex: '^@/src/(?!lib/model/)', message: 'Only src/lib/model is available here.' };
const ONLY_MODEL_AND_SYNC = {
  regex: '^@/src/(?!lib/(model|sync)/)',
  message: 'sync depends only on the model.',
};

/** @param {string[]} files @param {object[]} patterns */
function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_ROUTES, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '.build',
    '.emulator-data',
    '**/.expo',
    '**/dist',
    '**/functions/lib',
    'test-results',
    'expo-env.d.ts',
  ]),
  expoConfig,
  {
    // tsc checks these faster and more precisely.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  {
    files: ['tests/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  // The import direction: routes → components → lib → model. Later entries override earlier ones.
  restrictImports(['index.ts', 'app/**', 'src/**'], [NO_FUNCTIONS, NO_FIREBASE]),
  restrictImports(['src/lib/**'], [NO_FUNCTIONS, NO_FIREBASE, NO_COMPONENTS]),
  restrictImports(['src/lib/firebase/**'], [NO_FUNCTIONS, NO_COMPONENTS]),
  restrictImports(['src/lib/sync/**'], [NO_FUNCTIONS, NO_FIREBASE, NO_FRAMEWORKS, ONLY_MODEL_AND_SYNC]),
  restrictImports(
    ['src/lib/model/**', 'constants/**'],
    [NO_FUNCTIONS, NO_FIREBASE, NO_FRAMEWORKS, ONLY_MODEL],
  ),
  restrictImports(['functions/src/**'], [ONLY_MODEL]),
]);
