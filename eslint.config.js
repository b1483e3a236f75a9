const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Ordered from the top: a layer imports only the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'stores'],
  ['services'],
  ['db', 'platform'],
  ['schemas'],
  ['constants', 'utils', 'theme'],
  ['domain'],
];

const DEV_IMPORTS = {
  regex: '^@(dev|tests)/|/dev/',
  message: 'Release code must not import dev/ or tests/.',
};
const NATIVE_IMPORTS = {
  regex: '^@/platform/native/',
  message: 'Only an entry point imports native adapters.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./(?!.*(assets|modules)/)', message: 'Import through the @/ alias.' };
const BARREL_IMPORTS = {
  regex: '^(date-fns|@tabler/icons-react-native|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import by path; the package root enlarges the bundle.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react|zustand|@tanstack)',
  message: 'This layer must not import React or Expo.',
};
const ORM_IMPORTS = { regex: '^drizzle-orm', message: 'SQL belongs in src/db/.' };
const COMMON_IMPORTS = [DEV_IMPORTS, NATIVE_IMPORTS, PARENT_IMPORTS, BARREL_IMPORTS, NODE_IMPORTS];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(layer, higherLayers) {
  const patterns = [...COMMON_IMPORTS];

  if (higherLayers.length > 0) {
    patterns.push({
      regex: `^@/(${higherLayers.join('|')})/`,
      message: `${layer}/ must not import a higher layer.`,
    });
  }
  if (['services', 'db', 'schemas', 'domain'].includes(layer)) patterns.push(UI_IMPORTS);
  if (layer !== 'db') patterns.push(ORM_IMPORTS);

  return restrictImports([`src/${layer}/**/*.{ts,tsx}`], patterns);
}

const HERMES_MESSAGE = 'Absent from Hermes, or unverified there.';
const HERMES_MISSING_METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'toBase64',
  'fromBase64',
  'toHex',
  'fromHex',
  'formatToParts',
];
const HERMES_MISSING_STATICS = [
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Promise.withResolvers',
  'Date.parse',
  'Intl.RelativeTimeFormat',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.Segmenter',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.Locale',
  'AbortSignal.timeout',
  'AbortSignal.any',
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'Temporal', 'Worker', 'WebAssembly', 'Iterator', 'window', 'document'].map(
      (name) => ({ name, message: HERMES_MESSAGE }),
    ),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
      name,
      message: 'The app makes no network request.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'throwIfAborted', message: HERMES_MESSAGE },
    ...HERMES_MISSING_METHODS.map((property) => ({ property, allowObjects: ['z'], message: HERMES_MESSAGE })),
    ...HERMES_MISSING_STATICS.map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message: HERMES_MESSAGE };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
      message: `Iterator helpers: ${HERMES_MESSAGE}`,
    },
    {
      selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
      message: 'On a phone, TextDecoder supports only utf-8.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'src/db/migrations/'] },
  expoConfig,
  {
    // tsc checks these in source and Jest in tests; the rules parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { rules: { 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: hermesRules },
  restrictImports(['index.tsx'], [DEV_IMPORTS]),
  restrictImports(['src/**/*.{ts,tsx}'], COMMON_IMPORTS),
  LAYERS.flatMap((layers, index) =>
    layers.map((layer) => restrictLayerImports(layer, LAYERS.slice(0, index).flat())),
  ),
]);
