const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Returns a zone in which `src/<directory>` imports only itself and `allowedPaths` from `src`. */
function restrictImports(directory, allowedPaths) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map((path) => `./${path}`),
  };
}

const PURE_LAYERS = ['domain', 'config', 'utils'];
const VIEW_IMPORTS = [...PURE_LAYERS, 'hooks', 'styles', 'navigation/routes.ts'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]' +
  '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
            restrictImports('config', []),
            restrictImports('utils', ['config']),
            restrictImports('domain', ['config', 'utils']),
            restrictImports('services', PURE_LAYERS),
            restrictImports('styles', PURE_LAYERS),
            restrictImports('context', [...PURE_LAYERS, 'services', 'styles']),
            restrictImports('hooks', [...PURE_LAYERS, 'services', 'styles', 'context', 'navigation/routes.ts']),
            restrictImports('components', VIEW_IMPORTS),
            restrictImports('screens', [...VIEW_IMPORTS, 'components']),
          ],
        },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE }))],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'] }],
    },
  },
]);
