import { findBundleProblems } from '../../../scripts/findBundleProblems';

const createAsset = (name, type) => ({ name, type, path: `assets/${name}.${type}` });
const MODELS = ['detection', 'recognition', 'scripts', 'cjk'].map((name) =>
  createAsset(name, 'onnx'),
);
const FONT = createAsset('Inter_700Bold', 'ttf');
const OUTPUT = '{"bg-primary":{backgroundColor:["var","--color-primary"]}}';

test('accepts a bundle with every model and a used font', () => {
  const modules = [{ path: '/app/a.js', code: "({ fontFamily: 'Inter_700Bold' })" }];
  expect(findBundleProblems({ output: OUTPUT, modules, assets: [...MODELS, FONT] })).toEqual([]);
});

test.each(['/dev/sample.js', '/test/fakes/files.js'])('reports the module %s', (path) => {
  expect(
    findBundleProblems({ output: OUTPUT, modules: [{ path, code: '' }], assets: MODELS }),
  ).toEqual([`includes the development file ${path}`]);
});

test("accepts a library's own dev directory", () => {
  const modules = [{ path: '/node_modules/react/dev/index.js', code: '' }];
  expect(findBundleProblems({ output: OUTPUT, modules, assets: MODELS })).toEqual([]);
});

test('reports a package that is not on the licenses screen', () => {
  const modules = [{ path: '/node_modules/react/node_modules/@acme/tool/index.js', code: '' }];
  expect(findBundleProblems({ output: OUTPUT, modules, assets: MODELS })).toEqual([
    'includes @acme/tool without its license: run "npm run build:notices"',
  ]);
});

test('reports a font that is only imported', () => {
  const modules = [
    { path: '/app/a.js', code: "import { Inter_700Bold } from './Inter_700Bold.ttf'" },
  ];
  expect(findBundleProblems({ output: OUTPUT, modules, assets: [...MODELS, FONT] })).toEqual([
    'includes the unused font Inter_700Bold',
  ]);
});

test('reports a missing model', () => {
  expect(
    findBundleProblems({ output: OUTPUT, modules: [], assets: MODELS.toSpliced(1, 1) }),
  ).toEqual(['lacks the recognition model']);
});

test('reports a bundle without the compiled styles', () => {
  const output = '{primary:"#F97316",className:"bg-primary"}';
  expect(findBundleProblems({ output, modules: [], assets: MODELS })).toEqual([
    'lacks the compiled styles',
  ]);
});
