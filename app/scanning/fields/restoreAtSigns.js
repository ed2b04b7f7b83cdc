import { WEBMAIL_STEMS, listOrganizationStems } from './domains';
import { replaceText } from './segments';

// Recognition reads a small or stylized at sign as a round letter, or drops it.

const MIN_STEM_LENGTH = 3;
const HOST_PATTERN = /[a-z\d-]+(?:\.[a-z\d-]+)+/gi;
const LABEL_PATTERN = /^(?:e[ .-]?mail\W*|(?:mail|e) ?[:.] ?|e )/i;
const URL_PATTERN = /www|http|\//i;
const CAPITAL_IN_ADDRESS_PATTERN = /(?<=[a-z\d]{2})[OQ&](?=[a-z][a-z\d-]+\.[a-z]{2})/;

function restoreAtSign(text, stems) {
  if (text.includes('@') || !text.includes('.')) return text;
  const label = LABEL_PATTERN.exec(text)?.[0] ?? '';
  const address = text.slice(label.length);
  if (URL_PATTERN.test(address)) return text;
  const lookalike = label ? '(?: ?[OoQ0aeg&8] ?| |)' : '[OoQ0aeg&8]';
  const beforeKnownHost = new RegExp(
    String.raw`(?<=[\w.-]\w)${lookalike}(?=(?:${stems.join('|')})\.[a-z]{2})`,
  );
  const isHostInferred = label !== '' && !beforeKnownHost.test(address);
  return (
    label + address.replace(isHostInferred ? CAPITAL_IN_ADDRESS_PATTERN : beforeKnownHost, '@')
  );
}

/**
 * Restores the at sign after an email label, and before a webmail domain or another domain of the
 * card. A changed segment is doubtful.
 */
export function restoreAtSigns(segments) {
  const hosts = segments.flatMap(({ text }) => text.match(HOST_PATTERN) ?? []);
  const stems = [...listOrganizationStems(hosts), ...WEBMAIL_STEMS].filter(
    (stem) => stem.length >= MIN_STEM_LENGTH,
  );
  return segments.map((segment) => {
    const text = restoreAtSign(segment.text, stems);
    return text === segment.text ? segment : replaceText({ ...segment, isDoubtful: true }, text);
  });
}
