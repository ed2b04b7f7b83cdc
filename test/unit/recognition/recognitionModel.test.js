import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadSkia } from '../../../dev/node/skia';
import { getFullFrameCorners } from '../../../app/scanning/geometry';
import { createImageProcessor } from '../../../app/scanning/imageProcessor';
import { decodeWeights } from '../../../scripts/models/latinHead';
import { buildRecognitionModel } from '../../../scripts/models/recognitionModel';
import { pickClearConditions } from '../../../scripts/training/captureConditions';
import { createLineReader } from '../../../scripts/training/evaluation';
import { createLineRenderer } from '../../../scripts/training/lineRenderer';
import { createRandom } from '../../../scripts/training/random';

// The app's own Inter is not among the training fonts.
const FONT_DIRECTORY = path.dirname(
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
);
// Wide enough for the marks above capitals to be wholly inside the crop.
const MARGINS = { top: 0.35, bottom: 0.2, left: 0.2, right: 0.2 };
const PHONE_ICON = '\u{F03F2}';

let readLine;
let renderer;

beforeAll(async () => {
  readLine = await createLineReader(await buildRecognitionModel());
  renderer = await createLineRenderer([FONT_DIRECTORY]);
});

const readRenderedText = async (text, { leadingRuns = [], ...overrides } = {}) => {
  const random = createRandom('test');
  const font = renderer.fontLibrary.pickFont(random, 'Inter');
  const runs = [...leadingRuns, { text, font, scale: 1 }];
  const design = { runs, font, letterSpacing: 0, wordSpacing: 0, label: text, ...overrides };
  const conditions = { ...pickClearConditions(random), margins: MARGINS, horizontalScale: 1 };
  return (await readLine(renderer.renderLine(random, design, conditions))).text;
};

test.each([
  'Jürgen Weiß, Königstraße 12',
  'François Lefèvre, Ingénieur',
  'João Muñoz Gonçalves',
  'Søren Åberg Kjær',
  'Wiśniewski, Łódź',
  'Jiří Dvořák',
  'Ayşe Yıldız Doğan',
  'Ștefan Țăranu',
  'Jānis Bērziņš',
  'MÜLLER & SÖHNE',
  'GENEL MÜDÜR İSMAİL ÇELİK',
])('reads the accents of %s', async (text) => {
  expect(await readRenderedText(text)).toBe(text);
});

// A known limit of the weights: the short stroke of this font's ł is read as the bar of a t.
test.failing('tells ł from t in Inter', async () => {
  expect(await readRenderedText('Michał Wiśniewski, Łódź')).toBe('Michał Wiśniewski, Łódź');
});

test.each(['2507 N 1st Street, Suite 40', '+44 (0) 20 7946 0018', 'Chief Financial Officer'])(
  'keeps the spaces of %s and adds no accent',
  async (text) => {
    expect(await readRenderedText(text)).toBe(text);
  },
);

test('adds no space to an email address', async () => {
  const email = 'ida.lind_77@north-mill.example.org';
  expect(await readRenderedText(email)).toBe(email);
});

test('adds no space between letter-spaced capitals', async () => {
  expect(await readRenderedText('HARBOR STUDIO', { letterSpacing: 0.35 })).toBe('HARBOR STUDIO');
});

test('skips an icon before a value', async () => {
  const icon = { text: PHONE_ICON, font: renderer.fontLibrary.getIconFont(), scale: 1.1 };
  expect(await readRenderedText(' 555 0142', { leadingRuns: [icon] })).toBe('555 0142');
});

test('reads no text from an upside-down line', async () => {
  expect(await readRenderedText('Regional Sales Manager', { isUpsideDown: true })).toBe('');
});

test('reads Chinese beside Latin text', async () => {
  const imageProcessor = createImageProcessor({ skia: await loadSkia() });
  const image = await imageProcessor.decodeImage(
    new Uint8Array(readFileSync(path.join(__dirname, 'chineseLine.png'))),
  );
  const { width, height } = image;
  const pixels = image.readPixels({ corners: getFullFrameCorners(image), width, height });
  expect((await readLine(pixels)).text).toBe('王小明 销售经理 Sales Manager');
});

test('rejects a weights file of another architecture', () => {
  expect(() => decodeWeights(new Uint8Array(16))).toThrow(/16 bytes of weights; expected \d+/);
});
