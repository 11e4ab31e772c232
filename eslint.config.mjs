import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

const forbidDirectories = (...names) => ({
  regex: `^(\\.\\./|\\./)+(${names.join('|')})(/|$)`,
  message: 'This import goes against the dependency direction; see docs/architecture.md.',
});

const forbidPackages = (regex, message) => ({ regex, message });

const DEV_CODE = forbidDirectories('dev', 'e2e', 'tests', 'benchmarks');
const FILE_SYSTEM = forbidPackages('^expo-file-system', 'Use a service in src/services/.');

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
});

export default defineConfig(
  globalIgnores([
    '**/*.generated.ts',
    '**/{dist,.expo,.wxt,.output,.venv,.data}/',
    '{ios,android,screenshots,test-results,playwright-report}/',
    'dev/public/sqlite3.*',
    'targets/safari/assets/',
  ]),
  expo,
  {
    // The compiler resolves imports; these rules repeat that work slowly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.strict.at(-1)],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: [...TESTS, 'e2e/**', 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright names a fixture's callback `use`, and requires a destructuring pattern.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },

  restrictImports(['index.ts', 'src/**'], forbidDirectories('extension'), FILE_SYSTEM),
  restrictImports(
    ['src/{screens,components,navigation}/**'],
    { ...forbidDirectories('extension', 'database', 'api', 'services'), allowTypeImports: true },
    FILE_SYSTEM,
  ),
  restrictImports(
    ['src/{hooks,stores,utils,theme}/**'],
    forbidDirectories('extension', 'screens', 'components'),
    FILE_SYSTEM,
  ),
  restrictImports(
    ['src/{database,api}/**'],
    forbidDirectories('extension', 'screens', 'components', 'navigation', 'hooks', 'stores'),
    FILE_SYSTEM,
  ),
  restrictImports(
    ['src/services/**'],
    forbidDirectories('extension', 'screens', 'components', 'navigation', 'hooks', 'stores'),
  ),
  restrictImports(
    ['common/**'],
    forbidDirectories('src', 'extension'),
    forbidPackages('^(react|expo|wxt)', 'common/ runs in both clients.'),
  ),
  restrictImports(['extension/**'], forbidDirectories('src')),
  restrictImports(
    ['extension/{tabs,sites,importers,storage}/**'],
    forbidDirectories('src', 'entrypoints'),
  ),
  prettier,
);
