const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const UI_LAYERS = ['hooks', 'components', 'screens', 'navigation', 'theme'];

const RELEASE_RULES = [
  { regex: '(^|/)(dev|test-utils)(/|$)', message: 'An entry point in dev/ passes fakes in.' },
  { regex: '^date-fns$', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
];
const NO_ADAPTERS = {
  regex: '/adapters(/|$)',
  message: 'Use the interface from Services or NativeComponents.',
};
const NO_FRAMEWORKS = {
  regex: '^(@?react|@?expo|@tanstack|zustand$)',
  message: 'This layer runs without React or Expo. Use an interface of platform/.',
};

function forbidLayers(layers, message) {
  return { regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`, message };
}

function restrictImports(layers, patterns) {
  return {
    files: layers.map((layer) => `${SOURCE}/${layer}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...RELEASE_RULES, ...patterns] }] },
  };
}

const NO_STORAGE = {
  ...forbidLayers(
    ['db', 'sync', 'application', 'platform'],
    'Read through a hook, and write through a use case of useRuntime().',
  ),
  allowTypeImports: true,
};

module.exports = defineConfig([
  globalIgnores(['server', '.cache', '**/.expo', '**/dist', `${SOURCE}/api/schema.d.ts`]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks what these rules check, without parsing every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/mobile/*.{ts,tsx}', `${SOURCE}/*.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns: RELEASE_RULES }] },
  },
  restrictImports(
    ['domain', 'validation'],
    [
      NO_FRAMEWORKS,
      forbidLayers(
        ['db', 'api', 'platform', 'sync', 'application', ...UI_LAYERS],
        'Rules are pure: pass data and the time in.',
      ),
    ],
  ),
  restrictImports(
    ['db', 'api', 'platform'],
    [forbidLayers(['sync', 'application', ...UI_LAYERS], 'This layer may import domain/ only.')],
  ),
  restrictImports(
    ['sync'],
    [
      NO_FRAMEWORKS,
      NO_ADAPTERS,
      forbidLayers(['application', ...UI_LAYERS], 'Take what sync/ needs as a dependency.'),
    ],
  ),
  restrictImports(
    ['application'],
    [
      NO_FRAMEWORKS,
      NO_ADAPTERS,
      forbidLayers(UI_LAYERS, 'Expose a store that screens subscribe to.'),
    ],
  ),
  restrictImports(
    ['hooks'],
    [
      NO_ADAPTERS,
      forbidLayers(['components', 'screens', 'navigation'], 'A hook returns data to views.'),
    ],
  ),
  restrictImports(
    ['components', 'theme'],
    [NO_ADAPTERS, NO_STORAGE, forbidLayers(['screens', 'navigation'], 'Pass it in as a prop.')],
  ),
  restrictImports(
    ['screens'],
    [NO_ADAPTERS, NO_STORAGE, forbidLayers(['navigation'], 'Use useNavigation().')],
  ),
  restrictImports(['navigation'], [NO_ADAPTERS, NO_STORAGE]),
]);
