import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const tests = ['**/test/**']
const configFiles = ['**/*.js', '*.config.ts']

/** Each layer may import those after it, and never those before it. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map(folder => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap(above => above.map(folder => `${root}/${folder}`)),
  }))

const shipped = [
  'apps/backend/src',
  'apps/mobile/src',
  'apps/mobile/native',
  'apps/mobile/index.ts',
  'packages/shared/src',
]

const zones = [
  { target: shipped, from: ['dev', 'test', 'tools', 'apps/backend/test', 'apps/mobile/test'] },
  { target: 'packages', from: 'apps' },
  { target: 'apps/backend', from: 'apps/mobile' },
  { target: 'apps/mobile', from: 'apps/backend' },
  { target: ['apps/mobile/src', 'dev'], from: 'apps/mobile/native' },
  {
    target: ['apps/mobile/src/screens', 'apps/mobile/src/components'],
    from: ['apps/mobile/src/lib/api.ts', 'apps/mobile/src/lib/http.ts'],
  },
  ...layered('apps/mobile/src', [
    ['navigation', 'providers'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['lib', 'store'],
    ['device'],
  ]),
  ...layered('apps/backend/src', [
    ['routes', 'middleware', 'realtime', 'jobs', 'pages', 'cli'],
    ['services'],
    ['db'],
  ]),
]

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.venv', '.data', 'dev/preview/public', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/], Literal[value='web']",
          message: 'Shipped code runs the same everywhere. Hand the difference in from the entry.',
        },
      ],
    },
  },
  {
    files: ['apps/backend/src/{routes,middleware,realtime,jobs,pages,cli}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'sql-template-tag', message: 'SQL belongs in a service.' },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', '@expo-google-fonts/inter'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import the one file that you need: Metro bundles the whole index.',
        })),
      ],
    },
  },
  {
    files: [...tests.map(folder => `${folder}/*.{ts,tsx}`), ...configFiles],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
)
