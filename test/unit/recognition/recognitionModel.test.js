import { readFileSync } from 'node:fs';
import path from 'node:path';
import iconCodePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { getFullFrameCorners } from '../../../app/scanning/geometry';
import { ICONS } from '../../../app/scanning/ocr/icons';
import { readLinePixels } from '../../../scripts/training/evaluation';
import { pickClearConditions } from '../../../scripts/training/lines/captureConditions';
import { createLineRenderer } from '../../../scripts/training/lines/lineRenderer';
import { createRandom } from '../../../scripts/training/random';
import { setUpScanning } from '../scanning/scanSetup';

// The app's own Inter is not among the training fonts.
const FONT_DIRECTORY = path.dirname(
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
);
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const context = setUpScanning();
let renderer;

beforeAll(async () => {
  renderer = await createLineRenderer([FONT_DIRECTORY]);
});

const readLine = async (pixels) =>
  (await readLinePixels(context.services.textRecognizer.runModel, [pixels]))[0];

const readRenderedText = async (text, { leadingRuns = [], ...overrides } = {}) => {
  const random = createRandom('test');
  const font = renderer.fontLibrary.pickFont(random, 'Inter');
  const runs = [...leadingRuns, { text, font, scale: 1 }];
  const design = { runs, font, letterSpacing: 0, wordSpacing: 0, label: text, ...overrides };
  return (await readLine(renderer.renderLine(random, design, pickClearConditions(random)))).text;
};

/** The images hold scripts that the app's own fonts lack. */
const readImageFile = async (name) => {
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, `lines/${name}.png`)));
  const image = await context.services.imageProcessor.decodeImage(bytes);
  const { width, height } = image;
  return readLine(image.readPixels({ corners: getFullFrameCorners(image), width, height }));
};

test.each([
  'Jürgen Weiß, Königstraße 12',
  'François Lefèvre, Ingénieur',
  'João Muñoz Gonçalves',
  'Søren Åberg Kjær',
  'Michał Wiśniewski, Łódź',
  'Jiří Dvořák',
  'Ayşe Yıldız Doğan',
  'Ștefan Țăranu',
  'Jānis Bērziņš',
  'MÜLLER & SÖHNE',
  'GENEL MÜDÜR İSMAİL ÇELİK',
])('reads the accents of %s', async (text) => {
  expect(await readRenderedText(text)).toBe(text);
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

test.each([
  ['phone', 'phone'],
  ['mobile', 'cellphone'],
  ['fax', 'printer'],
  ['email', 'email-outline'],
  ['web', 'web'],
  ['other', 'map-marker'],
])('reads the %s icon before a value', async (kind, glyphName) => {
  const text = String.fromCodePoint(iconCodePoints[glyphName]);
  const icon = { text, font: renderer.fontLibrary.loadFont(ICON_FONT_PATH), scale: 1.1 };
  expect(await readRenderedText(' 555 0142', { leadingRuns: [icon] })).toBe(
    `${ICONS[kind]} 555 0142`,
  );
});

test.each([
  'Ольга Смирнова',
  'Генеральний директор Їжак',
  'Ђорђе Јовановић',
  'Ελένη Παπαδάκη',
  'ΝΙΚΟΣ ΓΕΩΡΓΙΟΥ',
  'Trần Thị Phượng',
  'Тел. +7 495 123-45-67',
])('reads %s', async (text) => {
  expect(await readRenderedText(text)).toBe(text);
});

test('reads no text from an upside-down line', async () => {
  expect(await readRenderedText('Regional Sales Manager', { isUpsideDown: true })).toBe('');
});

test('reads Chinese beside Latin text', async () => {
  expect((await readImageFile('simplifiedChinese')).text).toBe('王小明 销售经理 Sales Manager');
});

test.each([
  ['japanese', '株式会社あおい設計デザイナー'],
  ['korean', '박서연마케팅팀부장'],
  ['traditionalChinese', '陳美華業務經理臺灣國際貿易'],
])('reads the characters of a %s line', async (name, expectedText) => {
  expect((await readImageFile(name)).text.replaceAll(' ', '')).toBe(expectedText);
});

test.each(['arabic', 'hebrew', 'thai', 'devanagari'])(
  'reports a %s line as unreadable',
  async (name) => {
    expect(await readImageFile(name)).toEqual({ text: '', isUnreadable: true });
  },
);
