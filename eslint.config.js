const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const SHARED_DIRECTORIES = ['assets', 'constants', 'locales', 'types', 'utils'];

const NO_SERVER = { regex: '^(@wimpel/server|node:)', message: 'Only server/, dev/ and tests run on Node.' };
const NO_REACT = { regex: '^(react|expo|@expo|@react-)', message: 'This layer is free of React and Expo.' };
const NO_NATIVE_ADAPTERS = { regex: 'services/native', message: 'Entry points pass native adapters to createApp.' };
const NO_RELATIVE_LAYER = {
  regex: '^(\\.\\./)+(app|components|contexts|dev|domain|hooks|server|services|stores|test)/',
  message: 'Import another layer through @/ or its package name.',
};
// guest/ has directories of its own that are named like the app's layers.
const NO_RELATIVE_LAYER_FROM_GUEST = { ...NO_RELATIVE_LAYER, regex: '^\\.\\./\\.\\./' };
const NO_LARGE_PACKAGES = {
  regex: '^(zod|expo-router|react-native-reanimated|@expo/vector-icons|@react-navigation)',
  message: 'This package does not fit the size budget of the guest page.',
};

const HERMES_MESSAGE = 'Chromium and Node have this, but Hermes on a phone does not.';
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};
const MISSING_METHODS = ['toSorted', 'throwIfAborted', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'];
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'DOMException', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
  ],
};

/** Restricts the `@/` imports of `files` to `allowedPaths`. See docs/architecture.md. */
function restrictImports(files, allowedPaths, otherPatterns, relativePattern = NO_RELATIVE_LAYER) {
  const layerPattern = {
    regex: allowedPaths.length > 0 ? `^@/(?!(${allowedPaths.join('|')})(/|$))` : '^@/',
    message: `This layer may import only: ${allowedPaths.join(', ') || 'packages'}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, relativePattern, ...otherPatterns] }] },
  };
}

function restrictClientImports(directory, allowedPaths, otherPatterns = [NO_NATIVE_ADAPTERS]) {
  return restrictImports(
    [`${directory}/**/*.{ts,tsx}`],
    [...allowedPaths, ...SHARED_DIRECTORIES],
    [NO_SERVER, ...otherPatterns],
  );
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  {
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**', 'guest/**', 'server/**'],
    rules: HERMES_RULES,
  },
  // Vitest and Playwright read a fixture's dependencies from its first parameter, which may be `{}`.
  { files: TEST_FILES, rules: { 'no-empty-pattern': 'off' } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['domain/**'], [], [NO_SERVER, NO_REACT]),
  restrictImports(['server/**'], [], [NO_REACT]),
  restrictImports(
    ['index.ts', 'createApp.tsx'],
    ['createApp', 'components', 'contexts', 'services', 'types'],
    [NO_SERVER],
  ),
  restrictClientImports('app', ['components', 'hooks', 'contexts']),
  restrictClientImports('components', ['components', 'hooks', 'contexts']),
  restrictClientImports('components/ui', ['contexts/ThemeContext']),
  restrictImports(
    ['guest/**/*.{ts,tsx}'],
    ['components/ui', 'contexts/ThemeContext', 'hooks/useLanguage', 'constants', 'locales/(de|en)/common'],
    [NO_SERVER, NO_LARGE_PACKAGES],
    NO_RELATIVE_LAYER_FROM_GUEST,
  ),
  restrictImports(['guest/build/**'], [], [NO_REACT]),
  restrictClientImports('hooks', ['hooks', 'stores', 'services', 'contexts']),
  restrictClientImports('contexts', ['stores', 'services']),
  restrictClientImports('services', ['services'], [NO_NATIVE_ADAPTERS, NO_REACT]),
  restrictClientImports('services/native', ['services', 'modules'], []),
  ...['stores', ...SHARED_DIRECTORIES].map((directory) => restrictClientImports(directory, [])),
]);
