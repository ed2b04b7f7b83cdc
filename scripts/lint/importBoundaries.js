const LOGIC_LAYERS = ['backup', 'contacts', 'records', 'resumes', 'scanning', 'utils'];
// Each of these layers can import only the ones after it.
const SHARED_UI_LAYERS = ['forms', 'modals', 'components', 'hooks', 'theme'];
const SCREEN_LAYERS = ['navigation', 'screens'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'expo-camera',
  'expo-contacts',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-print',
  'expo-sharing',
  'expo-splash-screen',
  'onnxruntime-*',
  'react-native-pdf-light',
];
const FRAMEWORK_PACKAGE_PATTERN = '^(@?(react|expo)($|[-/])|nativewind|@shopify/|zustand$)';

const toPaths = (layers) => layers.map((layer) => `./app/${layer}`);
const toGlobs = (layers) => layers.map((layer) => `app/${layer}/**/*.{js,jsx}`);

const createZone = (importingLayers, forbiddenLayers) => ({
  target: toPaths(importingLayers),
  from: toPaths(forbiddenLayers),
  message: `The import order is screens, ${SHARED_UI_LAYERS.join(', ')}, store, logic.`,
});

const zones = [
  {
    target: ['./app', './index.js'],
    from: ['./dev', './scripts', './test'],
    message: 'The phone app cannot depend on development code.',
  },
  {
    target: [
      './app/App.jsx',
      ...toPaths([...SCREEN_LAYERS, ...SHARED_UI_LAYERS, 'store', ...LOGIC_LAYERS]),
    ],
    from: './app/services',
    message: 'Use the services object that the entry point passes in.',
  },
  {
    target: './app/services',
    from: toPaths([...SCREEN_LAYERS, 'forms', 'modals', 'components', 'hooks', 'store']),
    message: 'A service can import only the theme and logic.',
  },
  ...SHARED_UI_LAYERS.map((layer, index) =>
    createZone([layer], [...SCREEN_LAYERS, ...SHARED_UI_LAYERS.slice(0, index)]),
  ),
  createZone(['store'], [...SCREEN_LAYERS, ...SHARED_UI_LAYERS]),
  createZone(LOGIC_LAYERS, [...SCREEN_LAYERS, ...SHARED_UI_LAYERS, 'store']),
];

const nativeOnlyImports = {
  group: NATIVE_ONLY_PACKAGES,
  message: 'Only app/services may import a native-only library.',
};
const frameworkImports = {
  regex: FRAMEWORK_PACKAGE_PATTERN,
  message: 'Logic modules also run in Node, so they cannot import React, React Native or Expo.',
};

/** ESLint configurations that hold the import direction between the layers of app/. */
module.exports = [
  {
    files: ['app/**/*.{js,jsx}', 'index.js'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    ignores: ['app/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nativeOnlyImports] }] },
  },
  {
    files: toGlobs(LOGIC_LAYERS),
    rules: {
      'no-restricted-imports': ['error', { patterns: [nativeOnlyImports, frameworkImports] }],
    },
  },
];
