import { distance } from 'fastest-levenshtein';
import { parse } from 'tldts';
import { PROVIDER_STEMS } from './vocabulary/domains';

export const WEBMAIL_STEMS = ['gmail', 'hotmail', 'yahoo', 'rediffmail'];
const MISREAD_SUFFIX_PATTERN = /\.(?:corn|c0m|con|cor|cam|conm|comn|ccm|oom|eom)(?=\.[a-z]{2}$|$)/;
const MISSING_DOT_PATTERN = /^([a-z\d-]{2,}?)(com|net|org|edu)((?:\.[a-z]{2})?)$/;
const MISSING_COUNTRY_DOT_PATTERN =
  /\.(com?|org|net|edu|ac|gov)(uk|in|au|br|tr|pl|cn|tw|sg|my|mx|jp|za|nz|id|hk)$/;

/** A lowercase "l" and an uppercase "I" look alike, so the surrounding case decides. */
export function toLowercaseAddress(text) {
  return text.replace(/(?<=[a-z])I(?![A-Z])/g, 'l').toLowerCase();
}

export function isPublicHost(host) {
  const { isIcann, domain } = parse(host);
  return Boolean(isIcann && domain);
}

function repairWebmailStem(stem) {
  if (PROVIDER_STEMS.has(stem)) return stem;
  return (
    WEBMAIL_STEMS.find((webmail) => stem[0] === webmail[0] && distance(stem, webmail) === 1) ?? stem
  );
}

/** Returns `text` as a lowercase host name without the usual misreadings of its punctuation. */
export function repairHost(text) {
  const host = toLowercaseAddress(text)
    .replace(/[ ,.]*[,.][ ,.]*/g, '.')
    .replace(/ (?=(?:com|net|org|edu)\b|[a-z]{2}$)/g, '.')
    .replace(/ /g, '')
    .replace(MISREAD_SUFFIX_PATTERN, '.com')
    .replace(MISSING_COUNTRY_DOT_PATTERN, '.$1.$2')
    .replace(/^[a-z\d]+(?=\.com?\b)/, repairWebmailStem);
  return host.includes('.') ? host : host.replace(MISSING_DOT_PATTERN, '$1.$2$3');
}

/** Returns "example" for "user@mail.example.co.uk" and for "www.example.com/team". */
export function getDomainStem(address) {
  return parse(address).domainWithoutSuffix ?? '';
}

/** Returns the distinct stems of `addresses` that can name an organization. */
export function listOrganizationStems(addresses) {
  const stems = addresses.map(getDomainStem).filter((stem) => stem && !PROVIDER_STEMS.has(stem));
  return [...new Set(stems)];
}
