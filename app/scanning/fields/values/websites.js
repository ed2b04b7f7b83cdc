import { parseWebsite } from '../../../contacts/links';
import { parseSocialUrl } from '../../../contacts/socials';
import { getMatchRange } from '../segments/splitSegments';
import { getDomainStem, isPublicHost, parseHost } from './domains';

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
const CYRILLIC_URL_PATTERN =
  /(?<![\p{L}\d@.-])(?:https?:\/\/)?(?:www\.)?[\u0400-\u04ff\d-]{3,}\.(?:рф|рус|укр|бг|срб|бел)(?!\p{L})/giu;
// A capital after the at sign suggests a brand name, such as "Coffee@Home".
const INCOMPLETE_LINK_PATTERN =
  /\b(\w[\w.+-]*\w@(?:[a-z][\w.-]*|$))|\b(?:www|WWW)[. ]?[A-Za-z\d][\w-]{3,}/g;
const EMAIL_LABEL_PATTERN = /\be-?mail[ .:-]*$/i;
// These top-level domains identify a website in any letter case and without "www".
const COMMON_SUFFIXES = new Set(
  'com org net edu gov biz info io de fr nl pl uk ch eu ru ua gr vn jp kr tw cn'.split(' '),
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
    const host = parseHost(hostText);
    if (!host.includes('.')) return [];
    return createUrlRange(match, prefix + host + path, { isGuess: !isPublicHost(host) });
  });
}

/** Returns the ranges of plain domains. Abbreviations such as "Pvt.Ltd" and "M.Sc" are not. */
export function findBareUrlRanges({ text }) {
  if (!text.includes('.')) return [];
  return [...text.matchAll(BARE_URL_PATTERN)].flatMap((match) => {
    const [, label, hostText, path = ''] = match;
    const host = parseHost(hostText);
    if (!isPublicHost(host)) return [];
    if (EMAIL_LABEL_PATTERN.test(text.slice(0, match.index))) {
      return { ...getMatchRange(match), kind: 'email', value: host, isGuess: true };
    }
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

/** Returns the ranges of domains in Cyrillic letters. */
export function findCyrillicUrlRanges({ text }) {
  return [...text.matchAll(CYRILLIC_URL_PATTERN)].flatMap((match) =>
    createUrlRange(match, match[0].toLowerCase()),
  );
}

/** Returns the ranges of incomplete email addresses and websites, for the user to correct. */
export function findIncompleteLinkRanges({ text }) {
  return [...text.matchAll(INCOMPLETE_LINK_PATTERN)].map((match) => ({
    ...getMatchRange(match),
    kind: match[1] ? 'email' : 'website',
    value: match[0].toLowerCase(),
    isGuess: true,
  }));
}

/** Returns `websiteSegments` with the one that most likely is the card's own site first. */
export function rankWebsites(websiteSegments, emails) {
  const emailStems = new Set(emails.map(getDomainStem));
  const criteria = [
    ({ isGuess }) => !isGuess,
    ({ value }) => emailStems.has(getDomainStem(value)),
    ({ isBare }) => !isBare,
    ({ value }) => !/\w\/\w/.test(value),
  ];
  return criteria.reduceRight(
    (segments, isPreferred) => [
      ...segments.filter(isPreferred),
      ...segments.filter((segment) => !isPreferred(segment)),
    ],
    websiteSegments,
  );
}
