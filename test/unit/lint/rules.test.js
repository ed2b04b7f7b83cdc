import { Linter } from 'eslint';

import config from '../../../eslint.config';

const getViolatedRules = (filename, code) =>
  new Linter().verify(code, config, { filename }).map(({ ruleId }) => ruleId);

describe('code in app/', () => {
  test.each([
    "fetch('/a');",
    "globalThis.fetch('/a');",
    'new XMLHttpRequest();',
    "new WebSocket('/a');",
    'document.title = 1;',
    'window.close();',
    'localStorage.clear();',
    'crypto.randomUUID();',
    "Buffer.from('a');",
  ])('cannot use the global in %s', (code) => {
    expect(getViolatedRules('app/screens/Example.jsx', code)).toContain('no-restricted-globals');
  });

  test.each([
    '[].toSorted();',
    'Object.groupBy([], String);',
    "Uint8Array.fromBase64('');",
    'new Intl.Segmenter();',
    'new Intl.PluralRules();',
    'new Intl.RelativeTimeFormat();',
  ])('cannot call %s, which Hermes lacks', (code) => {
    expect(getViolatedRules('app/utils/example.js', code)).toContain('no-restricted-properties');
  });

  test('cannot use the v flag', () => {
    expect(getViolatedRules('app/utils/example.js', "/a/v.test('a');")).toEqual([
      'no-restricted-syntax',
    ]);
  });

  test('can use the globals that React Native provides', () => {
    const code = "setTimeout(() => new TextEncoder().encode(atob('')));";
    expect(getViolatedRules('app/utils/example.js', code)).toEqual([]);
  });
});

test('code in dev/ can use browser globals', () => {
  expect(getViolatedRules('dev/preview/example.js', 'fetch(window.location);')).toEqual([]);
});

describe('import direction', () => {
  test.each([
    ['app/screens/Example.jsx', '../../dev/memoryStorage'],
    ['app/screens/Example.jsx', '../services/files'],
    ['app/store/example.js', '../components/Button'],
    ['app/contacts/example.js', '../store'],
  ])('%s cannot import the module %s', (filename, source) => {
    expect(getViolatedRules(filename, `import '${source}';`)).toContain(
      'import/no-restricted-paths',
    );
  });

  test.each([
    ['app/scanning/example.js', 'react-native'],
    ['app/backup/example.js', 'expo-crypto'],
    ['app/screens/Example.jsx', 'expo-camera'],
  ])('%s cannot import the package %s', (filename, source) => {
    expect(getViolatedRules(filename, `import '${source}';`)).toContain('no-restricted-imports');
  });

  test('a screen can import a component', () => {
    expect(getViolatedRules('app/screens/Example.jsx', "import '../components/Button';")).toEqual(
      [],
    );
  });
});
