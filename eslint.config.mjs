import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';
import { boundaries } from './lint/boundaries.mjs';
import { APP, PRODUCT, ROOT, TESTS } from './lint/paths.mjs';

const NOT_IN_HERMES = 'Hermes may not have it.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', `${APP}/android`, `${APP}/ios`]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${ROOT}/${APP}/tsconfig.json` } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [`${APP}/index.ts`, PRODUCT],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer', 'crypto'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Promise', property: 'withResolvers', message: NOT_IN_HERMES },
      ],
    },
  },
  boundaries,
);
