const globals = require('globals');

const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } = require('./hermes');

const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];

/** The browser globals that React Native and Expo also provide, apart from the network ones. */
const PROVIDED_GLOBALS = [
  'AbortController',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];

const HERMES_MESSAGE = 'Hermes lacks it, although Node and Chromium have it.';

const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));
const browserGlobals = Object.keys(globals.browser).filter(
  (name) => !PROVIDED_GLOBALS.includes(name) && !NETWORK_GLOBALS.includes(name),
);

const restrictedGlobals = [
  ...restrictGlobals(NETWORK_GLOBALS, 'The app makes no network requests.'),
  ...browserGlobals,
  ...restrictGlobals(MISSING_GLOBALS, HERMES_MESSAGE),
];

const restrictedProperties = [
  ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
  ),
];

const restrictedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Browser behavior belongs in a stand-in under dev/.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.name=/^(FlatList|FlashList|Keyboard.+View)$/], [name.object.name="Animated"]) > JSXAttribute[name.name=/^className$|ClassName$/]',
    message: 'On a phone this component ignores class names. Use a style or an inner View.',
  },
];

/** An ESLint configuration that keeps app/ offline and within what a phone's runtime has. */
module.exports = {
  files: ['app/**/*.{js,jsx}', 'index.js'],
  languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      { globals: restrictedGlobals, checkGlobalObject: true, globalObjects: ['global'] },
    ],
    'no-restricted-properties': ['error', ...restrictedProperties],
    'no-restricted-syntax': ['error', ...restrictedSyntax],
  },
};
