const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
const WEBSITE_PATTERN = /^(?:https?:\/\/)?(?:[\w-]+\.)+[a-z]{2,}(?:\/\S*)?$/i;
const TITLE_PATTERN = /\b(?:manager|director|engineer|founder|president|designer|ceo)\b/i;
const COMPANY_PATTERN = /\b(?:inc|ltd|gmbh|llc)\b/i;
const ADDRESS_PATTERN = /\d.*\b(?:street|st|road|rd|avenue|ave|suite)\b|\b\d{5}\b/i;
const NAME_PATTERN = /^[^\d\s]+(?: [^\d\s]+){1,3}$/;

function getFieldName(text) {
  if (EMAIL_PATTERN.test(text)) return 'emails';
  if (WEBSITE_PATTERN.test(text)) return 'website';
  if (/^\+?\d{7,15}$/.test(text.replace(/[\s.()-]/g, ''))) return 'phones';
  if (TITLE_PATTERN.test(text)) return 'jobTitle';
  if (COMPANY_PATTERN.test(text)) return 'company';
  return ADDRESS_PATTERN.test(text) ? 'address' : 'notes';
}

/** Assigns recognized lines to contact fields. */
export function classifyLines(lines) {
  const lineFields = lines.map(({ text }) => getFieldName(text));
  const [nameLine] = lines
    .filter(({ text }, index) => lineFields[index] === 'notes' && NAME_PATTERN.test(text))
    .sort((first, second) => second.box.height - first.box.height);
  if (nameLine) lineFields[lines.indexOf(nameLine)] = 'fullName';
  const getTexts = (fieldName) =>
    lines.filter((line, index) => lineFields[index] === fieldName).map(({ text }) => text);
  const fields = {
    fullName: nameLine?.text ?? '',
    jobTitle: getTexts('jobTitle').join(' '),
    company: getTexts('company').join(' '),
    phones: getTexts('phones'),
    emails: getTexts('emails').map((text) => text.match(EMAIL_PATTERN)[0]),
    website: getTexts('website')[0] ?? '',
    socials: [],
    address: getTexts('address').join('\n'),
    notes: getTexts('notes').join('\n'),
    rawText: lines.map(({ text }) => text).join('\n'),
  };
  return { fields, doubtfulFields: [], lineFields };
}
