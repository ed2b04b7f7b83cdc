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
    ['app/forms/Example.jsx', '../screens/CrashScreen'],
    ['app/modals/Example.jsx', '../forms/TagsField'],
    ['app/components/form/Example.jsx', '../../modals/Dialog'],
    ['app/hooks/example.js', '../components/Button'],
    ['app/hooks/example.js', '../modals/Dialog'],
    ['app/theme/example.js', '../hooks/useServices'],
    ['app/services/example.js', '../modals/Dialog'],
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

  test.each([
    ['app/screens/Example.jsx', '../components/Button'],
    ['app/forms/Example.jsx', '../modals/Dialog'],
    ['app/modals/Example.jsx', '../components/Button'],
    ['app/components/Example.jsx', '../hooks/useServices'],
    ['app/services/example.js', '../theme/useTheme'],
  ])('%s can import the module %s', (filename, source) => {
    expect(getViolatedRules(filename, `import '${source}';`)).toEqual([]);
  });
});

describe('colors', () => {
  const RULE = 'theme/no-fixed-colors';

  test.each([
    "({ color: '#FFF' });",
    "({ boxShadow: '0px 1px 2px rgba(0, 0, 0, 0.2)' });",
    "({ backgroundColor: 'white' });",
    '<Path fill="black" />;',
    '<View className="p-2 bg-white" />;',
    '<View className="border-gray-200" />;',
    '<View className="bg-[#123456]" />;',
    '<View className="bg-backdrop/80" />;',
    "import { LIGHT_PALETTE } from '../theme/palettes';",
  ])('a screen cannot contain %s', (code) => {
    expect(getViolatedRules('app/screens/Example.jsx', code)).toContain(RULE);
  });

  test.each([
    '<View className="border-2 border-transparent bg-accent-soft w-1/2" />;',
    '<AppText color="onDark" />;',
    "({ placeholder: 'Suite #120' });",
  ])('a screen can contain %s', (code) => {
    expect(getViolatedRules('app/screens/Example.jsx', code)).not.toContain(RULE);
  });

  test('a card theme can have literal colors', () => {
    const filename = 'app/screens/myCard/themes/example.js';
    expect(getViolatedRules(filename, "({ color: '#FFF' });")).not.toContain(RULE);
  });
});
