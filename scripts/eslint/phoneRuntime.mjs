// Node and Chromium have built-ins that Hermes lacks, so no test can detect their use.

const REACT_NATIVE_GLOBALS = [
  'AbortController',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const MISSING_GLOBALS = ['FinalizationRegistry', 'Iterator', 'Temporal'];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'transfer' },
  { property: 'toBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
];

const MISSING_MESSAGE = 'Hermes does not implement it.';

const RUNTIME_SYNTAX = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values|matchAll)$/]' +
      '[object.callee.object.name!="Object"]' +
      '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
    message: 'Hermes has no iterator helpers; spread the iterator first.',
  },
  {
    selector: 'BinaryExpression > Literal[value="web"]',
    message: 'The app targets iOS and Android; browser code belongs in dev/.',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';
const LITERAL_COLOR_SYNTAX = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Property[key.name=/color$/i] > Literal[value=/^(black|white|gr[ae]y|red)$/]',
].map(selector => ({ selector, message: 'Take colours from the theme.' }));

export const phoneRuntimeConfigs = [
  {
    files: ['index.js', 'src/**'],
    languageOptions: {
      // no-undef rejects every other host global, such as document and TextDecoder.
      globals: Object.fromEntries(
        REACT_NATIVE_GLOBALS.map(name => [name, 'readonly']),
      ),
    },
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({
          ...entry,
          message: MISSING_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...RUNTIME_SYNTAX,
        ...LITERAL_COLOR_SYNTAX,
      ],
    },
  },
  {
    files: ['src/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...RUNTIME_SYNTAX] },
  },
];
