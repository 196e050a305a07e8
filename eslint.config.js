const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A feature imports only the features listed before it, so features form no cycle.
const FEATURE_ORDER = [
  'auth',
  'sync',
  'projects',
  'team',
  'photos',
  'documents',
  'punch',
  'bacnet',
  'checklists',
  'points',
  'controllers',
  'configuration',
  'assistant',
  'reports',
  'dashboard',
  'settings',
];

const NO_DEV_IMPORT = { regex: '(^|/)dev/', message: 'src/ never imports dev/.' };
const NO_APP_IMPORT = { regex: '^@/app/', message: 'Imports go from app to features to shared.' };
const NO_FEATURE_IMPORT = { regex: '^@/features/', message: 'shared/ imports no feature.' };
const NO_DEEP_IMPORT = {
  regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
  message: "Import another feature through its index.ts, and shared code through '@/shared'.",
};
const NO_IO_IMPORT = {
  regex: '^react|^@react|^drizzle|^@/shared/(api|database|platform|ui)/|^\\.\\./',
  allowTypeImports: true,
  message: 'domain/ imports neither React nor I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/tests/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictFeatureImports(feature, index) {
  const noLaterFeatureImport = {
    regex: `^@/features/(${FEATURE_ORDER.slice(index).join('|')})$`,
    message: `${feature} may import only the features before it in FEATURE_ORDER.`,
  };
  const patterns = [NO_DEV_IMPORT, NO_APP_IMPORT, NO_DEEP_IMPORT, noLaterFeatureImport];
  return [
    restrictImports([`src/features/${feature}/**`], patterns),
    restrictImports([`src/features/${feature}/domain/**`], [...patterns, NO_IO_IMPORT]),
  ];
}

module.exports = typescript.config(
  { ignores: ['android', 'ios', 'build', 'server', 'drizzle', 'src/shared/api/generated'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.ts?(x)'],
    ignores: ['**/tests/**'],
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver': { typescript: true },
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/app/**'], [NO_DEV_IMPORT]),
  restrictImports(['src/shared/**'], [NO_DEV_IMPORT, NO_APP_IMPORT, NO_FEATURE_IMPORT]),
  FEATURE_ORDER.flatMap(restrictFeatureImports),
);
