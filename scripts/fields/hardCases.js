import { createExpander } from './grammar';

// grammar/hardCases.txt lists short cards that differ from a common kind in one detail. A row is
// large after "# " and medium after "## ", an empty row starts a block, and "{label:text}" is a part.

const SCALES = { '# ': 2.1, '## ': 1.4, '': 1 };
const BLOCK_NAMES = ['heading', 'person', 'address'];

function parseRow(rowText, random) {
  const [, marker, markup] = /^(#{1,2} |)(.*)/.exec(rowText);
  const parts = [...markup.matchAll(/\{(\w+(?::other)?):([^}]*)\}|[^{]+/g)].map(
    ([text, label, value]) => {
      if (!label) return { text, label: '' };
      const isLink = label === 'email' || label === 'website';
      return { text: isLink ? value.toLowerCase().replace(/[^a-z.@]/g, '') : value, label };
    },
  );
  return { parts, scale: SCALES[marker] * (marker ? random.getNumber(0.85, 1.15) : 1) };
}

/** Returns the same as `createCardContent`. */
export function createHardCase(random) {
  const expandRule = createExpander('hardCases', random);
  const blockTexts = expandRule('case').split('////');
  const blocks = Object.fromEntries(
    BLOCK_NAMES.map((name, index) => [
      name,
      blockTexts[index]?.split('//').map((rowText) => parseRow(rowText, random)) ?? [],
    ]),
  );
  const contacts = Array.from({ length: random.getInteger(0, 3) }, () =>
    parseRow(`{phone:${expandRule('phone')}}`, random),
  );
  return { locale: 'hardCases', blocks: { ...blocks, contacts, extras: [], junk: [] } };
}
