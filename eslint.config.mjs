import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

const ROOT = import.meta.dirname;
const APP = 'mobile-app';
const TESTS = ['**/__tests__/**', '**/test/**'];

// A feature imports only the foundations before it. The other features never import each other.
const FOUNDATIONS = ['shared', 'pro', 'settings', 'alerts', 'position', 'altimeter'];

const featureZones = readdirSync(`${ROOT}/${APP}/features`).map((feature) => {
  const rank = FOUNDATIONS.indexOf(feature);
  return {
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [feature, ...(rank === -1 ? FOUNDATIONS : FOUNDATIONS.slice(0, rank))],
    message: 'A feature imports only the features before it. Combine them in a screen.',
  };
});

const zones = [
  ...featureZones,
  {
    target: [`${APP}/features`, `${APP}/config`, `${APP}/constants`],
    from: `${APP}/app`,
    except: ['store-types.ts'],
    message: "Only the store's types are imported upward.",
  },
  {
    target: [
      `${APP}/app`,
      `${APP}/features/!(shared)/**`,
      `${APP}/features/shared/*.ts`,
      `${APP}/features/shared/!(adapters)/**`,
    ],
    from: `${APP}/features/shared/adapters`,
    message: 'Only an entry point imports adapters.',
  },
  {
    target: [`${APP}/app/screens/**`, `${APP}/features/*/{components,hooks}/**`],
    from: `${APP}/features/*/repositories/**`,
    message: 'Storage is reached through a service.',
  },
  {
    target: `${APP}/features/*/utils/**`,
    from: `${APP}/features/*/{components,hooks,services,repositories}/**`,
    message: 'Rules in utils/ are pure.',
  },
  {
    target: [`${APP}/features/*/*.ts`, `${APP}/features/*/{services,repositories}/**`],
    from: `${APP}/features/*/{components,hooks}/**`,
    message: 'Logic runs without React Native.',
  },
  {
    target: [`${APP}/index.ts`, `${APP}/{app,config,constants,features}/**`, 'server/src'],
    from: [`${APP}/dev`, `${APP}/test`, 'server/dev', 'server/test'],
    message: 'The product works with dev/ and test/ deleted.',
  },
];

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
      'import/no-restricted-paths': ['error', { basePath: ROOT, zones }],
    },
  },
  {
    files: [`${APP}/index.ts`, `${APP}/{app,config,constants,features}/**`],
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
);
