import { extractDigits } from '../utils/text';

// Every URL that the app opens is built here, so user text never chooses the scheme.

const HOST = String.raw`(?:[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+(?:\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)`;
const WEBSITE_PATTERN = new RegExp(
  String.raw`^(https?:\/\/)?(${HOST})((?::\d{1,5})?(?:[/?#][^\s<>"\\]*)?)$`,
  'iu',
);
const EMAIL_ATOM = String.raw`[\p{L}\p{M}\p{N}!#$%&'*+/=?^_{|}~-]+`;
const EMAIL_PATTERN = new RegExp(String.raw`^${EMAIL_ATOM}(?:\.${EMAIL_ATOM})*@${HOST}$`, 'iu');
const EXTENSION_PATTERN = /(?:ext\.?|extension|x|,|#)\s*(\d+)\s*$/i;
const MIN_DIAL_DIGIT_COUNT = 3;
const MIN_WHOLE_NUMBER_DIGIT_COUNT = 8;

/** Returns { scheme, host, path } of a web address, or null. `scheme` and `path` may be empty. */
export function parseWebsite(text) {
  const match = WEBSITE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme = '', host, path] = match;
  return { scheme: scheme.toLowerCase(), host: host.toLowerCase(), path };
}

export function isEmail(text) {
  return EMAIL_PATTERN.test(text);
}

export function getWebsiteUrl(text) {
  const website = parseWebsite(text);
  return website && `${website.scheme || 'https://'}${website.host}${website.path}`;
}

export function getEmailUrl(text) {
  const email = text.trim();
  return isEmail(email) ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null;
}

/** Returns the digits that reach `phone`, without its extension and the "(0)" trunk prefix. */
export function getDialDigits(phone) {
  const number = phone.replace(EXTENSION_PATTERN, '').replace(/(\d\s*)\(0\)/, '$1');
  // After a whole number, a slash starts an alternative; earlier, it only ends the area code.
  const digitsBeforeSlash = extractDigits(number.split('/')[0]);
  return digitsBeforeSlash.length >= MIN_WHOLE_NUMBER_DIGIT_COUNT
    ? digitsBeforeSlash
    : extractDigits(number);
}

export function getPhoneUrl(phone) {
  const digits = getDialDigits(phone);
  if (digits.length < MIN_DIAL_DIGIT_COUNT) return null;
  const prefix = /^\D*\+/.test(phone) ? '+' : '';
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  return `tel:${prefix}${digits}${extension ? `,${extension}` : ''}`;
}
