import { parseWebsite } from '../../contacts/links';
import { parseSocialUrl } from '../../contacts/socials';
import { getDomainStem, isPublicHost, repairHost } from './domains';
import { getMatchRange } from './segments';
import { COMMON_SUFFIXES } from './vocabulary/domains';

const LABEL = String.raw`(?:\b(?:web ?site|web|site|url|internet|homepage|visit us(?: at)?|w(?!w))\b|网址|網址)\W{0,3}`;
const SCHEME = String.raw`(https?) ?[:;.]? ?[/\\lI1]{0,2}(?<=[:/\\lI1]) ?`;
const WWW = String.raw`(w{3,4}[., ]{0,2}|\b[wv]{2,5} ?[.,] ?)`;
const PATH = String.raw`((?: (?=\/[a-z]))?\/(?![\d()+.-]{7})[^\s<>"\\|,;]+|\/)?`;
const KNOWN_SUFFIX = String.raw`(?:com|net|org|edu)\b`;
const PREFIXED_HOST = String.raw`[a-z\d-]+(?:(?: [a-z\d-]+)?(?: ?[.,] ?| )${KNOWN_SUFFIX}|[.,] ?[a-z\d-]+| \. ?[a-z]+)?(?:\.[a-z\d-]+|(?:\. | \.)[a-z]{2}$)*`;
const PREFIXED_URL_PATTERN = new RegExp(
  `(?:${LABEL})?(?:${SCHEME}${WWW}?|${WWW})(${PREFIXED_HOST})${PATH}`,
  'gi',
);
const BARE_URL_PATTERN = new RegExp(
  String.raw`(${LABEL})?(?<![\p{L}\d@-])([a-z\d-]+(?:\.[a-z\d-]+| ?\. ?com\b)+)(?![\p{L}@])${PATH}`,
  'giu',
);
const MIN_BARE_STEM_LENGTH = 3;

function createUrlRange(match, url, properties) {
  const cleanUrl = url.replace(/ |[.)]+$/g, '');
  if (!parseWebsite(cleanUrl)) return [];
  const social = parseSocialUrl(cleanUrl);
  const kind = social ? 'social' : 'website';
  return [{ ...getMatchRange(match), kind, value: social ?? cleanUrl, ...properties }];
}

/** Returns the ranges of URLs that start with a scheme or "www". */
export function findPrefixedUrlRanges({ text }) {
  return [...text.matchAll(PREFIXED_URL_PATTERN)].flatMap((match) => {
    const [, scheme, wwwAfterScheme, www, hostText, path = ''] = match;
    const prefix = `${scheme ? `${scheme.toLowerCase()}://` : ''}${wwwAfterScheme || www ? 'www.' : ''}`;
    const host = repairHost(hostText);
    if (!host.includes('.')) return [];
    return createUrlRange(match, prefix + host + path, { isDoubtful: !isPublicHost(host) });
  });
}

/** Returns the ranges of plain domains. Abbreviations such as "Pvt.Ltd" and "M.Sc" are not. */
export function findBareUrlRanges({ text }) {
  if (!text.includes('.')) return [];
  return [...text.matchAll(BARE_URL_PATTERN)].flatMap((match) => {
    const [, label, hostText, path = ''] = match;
    const host = repairHost(hostText);
    if (!isPublicHost(host)) return [];
    const suffix = hostText.split('.').at(-1).trim();
    const isWholeLine = match[0].length === text.length;
    // In running text, "Av.de" is more likely an abbreviation than a domain.
    const hasCommonSuffix =
      host
        .split('.')
        .slice(1)
        .some((part) => COMMON_SUFFIXES.has(part) && (isWholeLine || part.length > 2)) ||
      /\.co\.[a-z]{2}$/.test(host);
    const isUrlCase = hostText === hostText.toLowerCase() || (isWholeLine && /^[a-z]/.test(suffix));
    const hasLongStem = getDomainStem(host).length >= MIN_BARE_STEM_LENGTH;
    const isCompanyName = /^,? (?:inc|llc|ltd|gmbh)\b/i.test(text.slice(getMatchRange(match).end));
    const isUrl = label || path.length > 1 || (hasLongStem && (hasCommonSuffix || isUrlCase));
    return isUrl && !isCompanyName ? createUrlRange(match, host + path, { isBare: !label }) : [];
  });
}

/** Returns the website segment that most likely is the card's own, or undefined. */
export function chooseWebsite(websiteSegments, emails) {
  const emailStems = emails.map(getDomainStem);
  const getScore = ({ value, isBare, isDoubtful }) =>
    Number(emailStems.includes(getDomainStem(value))) +
    Number(!isBare) -
    0.5 * /\w\/\w/.test(value) -
    2 * Number(!!isDoubtful);
  return [...websiteSegments].sort((first, second) => getScore(second) - getScore(first))[0];
}
