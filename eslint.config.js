const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'theme'];
const UI_PACKAGES = '^(react$|react-|@react-|expo$|expo-|@expo)';
const REDUX_PACKAGES = '^@reduxjs/';

/** Forbids `files` to import from the directories in `layers` and from `packagePatterns`. */
function restrictImports(files, layers, packagePatterns = []) {
  const directories = [...layers, 'dev', 'test'].join('|');
  const patterns = [`^(\\.\\.?/)+(src/)?(${directories})(/|$)`, ...packagePatterns].map(
    (regex) => ({
      regex,
      message: 'This import breaks the layer order in docs/architecture.md.',
    }),
  );
  const separateWindows = {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'It opens a window above SecurityOverlay. Use BottomSheet or ConfirmDialog.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [separateWindows] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', '**/.expo', 'assets/generated']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and each of them parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['App.tsx', 'src/**'], ['adapters', 'modules']),
  restrictImports(['src/store/**'], ['adapters', 'modules', ...UI_LAYERS], [UI_PACKAGES]),
  restrictImports(
    ['src/services/**'],
    ['adapters', 'modules', 'store', 'i18n', ...UI_LAYERS],
    [UI_PACKAGES, REDUX_PACKAGES],
  ),
  restrictImports(
    ['src/ports/**'],
    ['adapters', 'modules', 'store', 'services', ...UI_LAYERS],
    [REDUX_PACKAGES],
  ),
  restrictImports(['src/adapters/**'], ['store', 'services', ...UI_LAYERS]),
  {
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error' },
  },
]);
