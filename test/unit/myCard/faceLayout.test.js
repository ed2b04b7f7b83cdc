import fc from 'fast-check';

import { describeOmissions, getCardContent } from '../../../app/screens/myCard/card/cardContent';
import { layOutFace } from '../../../app/screens/myCard/layout/layOutFace';
import { measureCardText } from '../../../app/screens/myCard/layout/wrapCardText';
import { arrangeCyber } from '../../../app/screens/myCard/themes/cyberDark/arrangeCyber';
import { arrangeEmerald } from '../../../app/screens/myCard/themes/emerald/arrangeEmerald';
import { arrangeIvory } from '../../../app/screens/myCard/themes/ivory/arrangeIvory';
import { arrangeMarble } from '../../../app/screens/myCard/themes/marble/arrangeMarble';
import { arrangeObsidian } from '../../../app/screens/myCard/themes/obsidianGold/arrangeObsidian';
import { LAYOUT_PROFILES } from '../../fixtures/cardProfiles';
import { buildProfile } from '../../fixtures/factories';

const ARRANGERS = { arrangeIvory, arrangeObsidian, arrangeEmerald, arrangeCyber, arrangeMarble };
const FIELD_NAMES = ['name', 'jobTitle', 'company', 'phone', 'email', 'website'];

const listLines = ({ blocks }) => blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
const removeSpaces = (text) => text.replace(/\s/g, '');

describe.each(Object.entries(ARRANGERS))('%s', (_, arrange) => {
  const layOutCard = (fields, images) =>
    layOutFace(arrange, { ...getCardContent(buildProfile(fields)), ...images });

  test.each(Object.keys(LAYOUT_PROFILES))('omits nothing from a %s card', (name) => {
    expect(layOutCard(LAYOUT_PROFILES[name]).omittedFieldNames).toEqual([]);
  });

  test('wraps an overlong email before its @', () => {
    const domain = '@graduate-school-of-engineering.example.edu';
    const emails = [`alexandra.montgomery.richardson${domain}`];
    expect(listLines(layOutCard({ emails }))).toContain(domain);
  });

  test('splits no word of the company to make room for a logo and a photo', () => {
    const company = 'Versicherungsgesellschaft';
    const layout = layOutCard({ ...LAYOUT_PROFILES.long, company }, { logo: true, photo: true });
    expect(listLines(layout)).toContainEqual(expect.stringContaining(company));
  });

  test('omits only the detail that no card could hold', () => {
    const fields = { ...LAYOUT_PROFILES.short, company: 'Larkfield '.repeat(110) };
    expect(layOutCard(fields).omittedFieldNames).toEqual(['company']);
  });

  test('shows each detail whole, within its column and at 9 points, or omits it', () => {
    const text = fc
      .array(fc.constantFrom('W', 'il', 'Engineering', ' ', ' ', '株式', 'شركة', '/', 'ß'), {
        maxLength: 50,
        size: 'max',
      })
      .map((pieces) => pieces.join(''));
    const fields = fc.record({
      fullName: text,
      jobTitle: text,
      company: text,
      website: text,
      emails: fc.tuple(text),
    });
    const images = fc.record({ logo: fc.boolean(), photo: fc.boolean() });
    fc.assert(
      fc.property(fields, images, (cardFields, cardImages) => {
        const layout = layOutCard(cardFields, cardImages);
        const content = getCardContent(buildProfile(cardFields));
        const shownText = removeSpaces(listLines(layout).join(''));
        for (const name of FIELD_NAMES.filter((key) => !layout.omittedFieldNames.includes(key))) {
          expect(shownText).toContain(removeSpaces(content[name]));
        }
        for (const { lines, style, width } of layout.blocks) {
          for (const line of lines) {
            expect(style.fontSize).toBeGreaterThanOrEqual(9);
            expect(measureCardText(line.text, style)).toBeLessThanOrEqual(width);
          }
        }
      }),
      { seed: 18, numRuns: 40 },
    );
  });
});

test('says which detail is only in the code', () => {
  expect(describeOmissions(['website'])).toBe(
    'Your website doesn’t fit on the card. It’s still in the QR code.',
  );
});
