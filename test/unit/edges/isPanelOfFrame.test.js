import { getBoxCorners, getFullFrameCorners } from '../../../app/scanning/geometry';
import { locateCard } from '../../../app/scanning/locateCard';
import {
  getCornerError,
  MAX_CORNER_ERROR,
  withDecodedImage,
} from '../../../dev/cards/measureCorners';
import { renderCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';

const WHITE = '#ffffff';
const NAVY = '#1f3a5f';
const DETAILS = [
  'Field Engineer, Larkspur',
  '+1 555 010 0199',
  'mira@example.org',
  '12 Quarry Road, Leeds',
];

const TILE_CARD = {
  width: 1050,
  height: 600,
  shapes: [{ path: 'M660 330L980 330L960 550L660 550Z', color: NAVY }],
  lines: [
    { text: 'LARK', x: 700, y: 465, size: 70, color: WHITE },
    { text: 'Mira Okafor', x: 50, y: 100, size: 66 },
    ...DETAILS.map((text, index) => ({ text, x: 50, y: 220 + index * 110, size: 40 })),
  ],
};

const WEDGE_CARD = {
  width: 1050,
  height: 600,
  shapes: [
    { path: 'M1050 0V60L550 30V0Z', color: NAVY },
    { x: 0, y: 0, width: 10, height: 600, color: NAVY },
    { x: 0, y: 590, width: 1050, height: 10, color: NAVY },
  ],
  lines: DETAILS.map((text, index) => ({ text, x: 300, y: 250 + index * 90, size: 40 })),
};

/** A vertical design with a slightly skewed panel at `panelY`, and DETAILS on `baselines`. */
const createVerticalDesign = ({ panelY, baselines, height = 1050 }) => ({
  width: 600,
  height,
  shapes: [{ path: `M70 ${panelY}l460 8v280l-460 -8Z`, color: NAVY }],
  lines: [
    { text: 'Larkspur', x: 160, y: panelY + 160, size: 64, color: WHITE },
    ...DETAILS.map((text, index) => ({ text, x: 35, y: baselines[index], size: 44 })),
  ],
});

const CENTRAL_PANEL = { panelY: 380, baselines: [70, 160, 900, 1000] };

const locateInBytes = async (bytes) => (await withDecodedImage(bytes, locateCard)).corners;

test.each([
  ['a tile with a slanted side', TILE_CARD],
  ['slanted artwork along its border', WEDGE_CARD],
  [
    'a panel above its text',
    createVerticalDesign({ panelY: 60, baselines: [640, 760, 880, 1000] }),
  ],
  ['a panel between its lines', createVerticalDesign(CENTRAL_PANEL)],
])('keeps the full frame of a cropped card with %s', async (_, card) => {
  expect(await locateInBytes(await renderCard(card))).toEqual(getFullFrameCorners(card));
});

test("finds a central card between other text in a frame of a camera's format", async () => {
  const photo = createVerticalDesign({ ...CENTRAL_PANEL, height: 1067 });
  const expectedCorners = getBoxCorners({ x: 70, y: 384, width: 460, height: 280 });
  const corners = await locateInBytes(await renderCard(photo));
  expect(getCornerError(expectedCorners, corners)).toBeLessThan(MAX_CORNER_ERROR);
});

test("finds a card on a keyboard in a photo that is cropped to a card's format", async () => {
  const scene = { card: SAMPLE_CARD, width: 440, height: 700, rotation: 1.5, scale: 0.7 };
  const corners = await locateInBytes(await renderCardPhoto({ ...scene, background: 'keyboard' }));
  expect(getCornerError(getCardCorners(scene), corners)).toBeLessThan(MAX_CORNER_ERROR);
});
