// The built-ins that Node and Chromium have and the phone's Hermes lacks.

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
];
const MISSING_METHODS = ['toBase64', 'toHex', 'toSorted'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

module.exports = { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS };
