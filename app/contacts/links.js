import { getDialNumber } from './phoneDialling';
import { parsePhones } from './phoneNumbers';

// Every URL that the app opens is built here, so user text never chooses the scheme.

// These patterns have no `i` flag, with which their Unicode classes are slow to compile.
const HOST = String.raw`(?:[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+(?:\p{L}[\p{L}\p{M}]+|[Xx][Nn]--[A-Za-z\d-]+)`;
const WEBSITE_PATTERN = new RegExp(
  String.raw`^([Hh][Tt][Tt][Pp][Ss]?:\/\/)?(${HOST})((?::\d{1,5})?(?:[/?#][^\s<>"\\\p{Cc}\p{Cs}]*)?)$`,
  'u',
);
const EMAIL_ATOM = String.raw`[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]+`;
const EMAIL_PATTERN = new RegExp(String.raw`^${EMAIL_ATOM}(?:\.${EMAIL_ATOM})*@${HOST}$`, 'u');
const MAX_EMAIL_LENGTH = 254;
const MAX_WEBSITE_LENGTH = 2048;

/** Returns { scheme, host, path } of a web address, or null. `scheme` and `path` may be empty. */
export function parseWebsite(text) {
  const url = text.trim();
  const match = url.length <= MAX_WEBSITE_LENGTH && WEBSITE_PATTERN.exec(url);
  if (!match) return null;
  const [, scheme = '', host, path] = match;
  return { scheme: scheme.toLowerCase(), host: host.toLowerCase(), path };
}

export function isEmail(text) {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

export function getWebsiteUrl(text) {
  const website = parseWebsite(text);
  return website && `${website.scheme || 'https://'}${website.host}${website.path}`;
}

/** Returns a web address as it is printed: without its scheme, "www." and final slash. */
export function shortenWebsite(website) {
  return website.trim().replace(/^(https?:\/\/)?(www\.)?|\/$/gi, '');
}

export function getEmailUrl(text) {
  const email = text.trim();
  return isEmail(email) ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null;
}

/** Returns the URL that dials the first number in `fieldText`, or null. */
export function getPhoneUrl(fieldText) {
  const [phone] = parsePhones(fieldText);
  if (!phone) return null;
  return `tel:${getDialNumber(phone)}${phone.extension ? `,${phone.extension}` : ''}`;
}
