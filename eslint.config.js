import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];
const DEV_IMPORTS = {
  group: ['@keenwell/dev-*', '**/dev/**', '**/bench/**', '**/test/**'],
  message: 'Product code must not import dev, bench or test code.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const MOBILE_IMPORTS = { group: ['@keenwell/mobile'], message: 'The backend must not import the app.' };
const BACKEND_IMPORTS = { group: ['@keenwell/backend'], message: 'The app must not import the backend.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
      // TypeScript checks these, and a schema shares its name with its type.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      ...typescriptConfigs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['domain/**', 'backend/**', 'mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'NODE_ENV', message: 'Inject the difference from an entry point.' },
      ],
    },
  },
  restrictImports(['domain/**'], {
    group: ['@keenwell/*', 'node:*', 'react*'],
    message: 'The domain package must stay pure.',
  }),
  restrictImports(['backend/**'], MOBILE_IMPORTS),
  restrictImports(['backend/app/routers/**'], MOBILE_IMPORTS, {
    group: ['kysely', 'pg'],
    message: 'SQL belongs in a service.',
  }),
  restrictImports(['mobile/**/*.{ts,tsx}'], BACKEND_IMPORTS),
  restrictImports(['mobile/screens/**'], BACKEND_IMPORTS, {
    group: ['**/services/storage', '@react-native-async-storage/*', 'expo-secure-store'],
    message: 'Storage access belongs in the store.',
  }),
  {
    files: ['mobile/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours belong in theme.ts.' },
      ],
    },
  },
);
