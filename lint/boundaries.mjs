import { logicLibrariesOnly, viewLibrariesOnly } from './libraries.mjs';
import { APP, PRODUCT, ROOT, TESTS } from './paths.mjs';
import { noServicesThroughIndex } from './services.mjs';
import { zones } from './zones.mjs';

const ADAPTERS = `${APP}/features/shared/adapters`;
const VIEWS = [
  `${APP}/app/**/*.tsx`,
  `${APP}/app/{navigation,screens}/**`,
  `${APP}/constants/**`,
  `${APP}/features/*/{components,hooks}/**`,
];

const noClock = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="Date"]',
].map((selector) => ({
  selector,
  message: 'Take the time from the clock adapter, from `selectNow` or as an argument.',
}));

/** `..` and `../../shared` are indexes too, and would get past the names refused for `@/features`. */
const noRelativeIndex = {
  regex: '^\\.\\.(/\\.\\./[^/]+)?(/index)?/?$|^@/features/[^/]+/index$',
  message: "Import a feature's index as '@/features/name'.",
};

const SECOND_TAP = 'Use Touchable or a shared control, which ignore a second tap.';
const noBareControls = [
  { name: 'react-native', importNames: ['Pressable'], message: SECOND_TAP },
  {
    name: 'react-native-paper',
    importNames: ['Button', 'Chip', 'IconButton', 'TouchableRipple'],
    message: SECOND_TAP,
  },
];

/** Where two blocks set the same rule for a file, the later one replaces the earlier. */
export const boundaries = [
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones }] },
  },
  {
    files: [PRODUCT],
    ignores: [...TESTS, `${ADAPTERS}/clock.ts`],
    rules: { 'no-restricted-syntax': ['error', ...noClock] },
  },
  {
    files: [PRODUCT],
    ignores: [...TESTS, `${ADAPTERS}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: logicLibrariesOnly }] },
  },
  {
    files: VIEWS,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: viewLibrariesOnly }] },
  },
  {
    files: VIEWS,
    ignores: [
      ...TESTS,
      `${APP}/features/shared/components/**`,
      `${APP}/app/navigation/main-tabs.tsx`,
    ],
    rules: {
      'no-restricted-imports': ['error', { paths: noBareControls, patterns: viewLibrariesOnly }],
    },
  },
  {
    files: [`${APP}/features/*/utils/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: noServicesThroughIndex, patterns: [...logicLibrariesOnly, noRelativeIndex] },
      ],
    },
  },
];
