import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getScript } from '../../../app/scanning/fields/vocabulary/words';

// A design is an invented card as text. "@anchor" starts a block; each further row is a printed
// line, large after "# ", medium after "## " and with an icon after "* ". "{label:text}" marks a
// value. "logo" is an acceptable company, "LABEL:second" a translation and "LABEL:other" a further
// value that the contact does not take.

/**
 * @typedef {object} DesignRow
 * @property {'# ' | '## ' | '* ' | ''} marker
 * @property {{ text: string, label: string }[]} parts Unmarked text has the label ''.
 */

const PART_PATTERN = /\{(\w+(?::other|:second)?):([^}]*)\}|[^{]+/g;
const FIELD_LABELS = {
  fullName: 'name',
  jobTitle: 'title',
  department: 'department',
  company: 'company',
  address: 'address',
};

/** @returns {DesignRow} */
export function parseRow(rowText) {
  const [, marker, markup] = /^(#{1,2} |\* |)(.*)/.exec(rowText);
  const parts = [...markup.matchAll(PART_PATTERN)].map(([text, label = '', value = text]) => ({
    text: value,
    label,
  }));
  return { marker, parts };
}

function parseBlock(blockText) {
  const [anchor, ...rowTexts] = blockText.trim().split(/\s*\n\s*/);
  const [rowPosition, columnName] = anchor.split('-');
  return { rowPosition, columnName, rows: rowTexts.map(parseRow) };
}

/** Returns the designs in `fileName`, each a list of { rowPosition, columnName, rows } blocks. */
export function readDesigns(fileName) {
  return readFileSync(path.join(__dirname, fileName), 'utf8')
    .split('===\n')
    .map((text) =>
      text
        .split(/^@(?=\w+-\w+$)/m)
        .slice(1)
        .map(parseBlock),
    );
}

export const joinParts = (parts) => parts.map(({ text }) => text).join('');

/** Returns the `expected` values of a card with `rows`, and their acceptable `alternatives`. */
export function listExpectedValues(rows) {
  const parts = rows.flatMap((row) => row.parts);
  const getTexts = (...labels) =>
    parts.flatMap(({ text, label }) => (labels.includes(label) ? text : []));
  const [website = '', ...otherWebsites] = getTexts('website');
  const expected = {
    phones: getTexts('phone', 'mobile').flatMap((text) => text.split(', ')),
    emails: getTexts('email'),
    website,
  };
  const alternatives = { website: otherWebsites };
  for (const [fieldName, label] of Object.entries(FIELD_LABELS)) {
    expected[fieldName] = getTexts(label).join(' ');
    const secondText = getTexts(`${label}:second`).join(' ');
    // A second title or a Vietnamese card's English text is no less right.
    const isEquivalent = secondText && getScript(secondText) === getScript(expected[fieldName]);
    alternatives[fieldName] = isEquivalent ? [secondText] : [];
  }
  if (getTexts('logo').length > 0) alternatives.company.push(getTexts('logo').join(' '));
  // In "HALVERN" above a small "Engineering", the large part is an acceptable company too.
  const companyRows = rows.filter((row) => row.parts.some(({ label }) => label === 'company'));
  if (companyRows.map(({ marker }) => marker).join('|') === '# |') {
    alternatives.company.push(joinParts(companyRows[0].parts));
  }
  return { expected, alternatives };
}
