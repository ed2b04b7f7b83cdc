import { parse } from 'tldts';
import { createTermSet } from '../../../contacts/vocabulary/createTermSet';
import { PROVIDER_STEMS } from '../../../contacts/vocabulary/organizations';

const MISSING_DOT_PATTERN = /^([a-z\d-]{2,}?)(com|net|org|edu)((?:\.[a-z]{2})?)$/;
const MISSING_COUNTRY_DOT_PATTERN =
  /\.(com?|org|net|edu|ac|gov)(uk|in|au|br|tr|pl|cn|tw|sg|my|mx|jp|za|nz|id|hk|kr|vn|ua)$/;

export const FREQUENT_TOP_LEVEL_DOMAINS = createTermSet(`
  com org net edu gov biz info io ai app dev co me eu us ca mx br ar cl uk ie de at ch fr be nl it es
  pt se no dk fi pl cz sk hu ro bg gr rs hr ru ua tr il ae za ng ke in pk bd sg my id th vn ph cn hk
  tw kr jp au nz
`);

export function isPublicHost(host) {
  const { isIcann, domain } = parse(host);
  return Boolean(isIcann && domain);
}

/** Returns `text` as a lowercase host name, with dots where no valid host name lacks them. */
export function parseHost(text) {
  const host = text
    .toLowerCase()
    .replace(/[ ,.]*[,.][ ,.]*/g, '.')
    .replace(/ (?=(?:com|net|org|edu)\b|[a-z]{2}$)/g, '.')
    .replace(/ /g, '')
    .replace(MISSING_COUNTRY_DOT_PATTERN, '.$1.$2');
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
