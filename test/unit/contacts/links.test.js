import fc from 'fast-check';
import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../../app/contacts/links';
import { getSocialUrl, SOCIAL_NETWORKS } from '../../../app/contacts/socials';

test.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+49) 30 23125-100', 'tel:+493023125100'],
  ['212.555.0147 ext. 12', 'tel:2125550147,12'],
  ['030 / 23125 100', 'tel:03023125100'],
  ['020 7946 0000 / 020 7946 0001', 'tel:02079460000'],
  ['020 7946 0000, 020 7946 0001', 'tel:02079460000'],
  ['2125550147,2125550148', 'tel:2125550147'],
  ['212 555 0147 or 212 555 0148', 'tel:2125550147'],
  ['Fax 555014', 'tel:555014'],
  ['1-800-EXAMPLE', 'tel:18003926753'],
  ['+1 212 555 0147 ext: 22', 'tel:+12125550147,22'],
  ['+33 1 99 00 12 34 poste 12', 'tel:+33199001234,12'],
  ['+49 30 23125 100 Durchwahl 12', 'tel:+493023125100,12'],
  ['+7 495 555-01-47 (доб. 12)', 'tel:+74955550147,12'],
  ['03-5555-0147 内線12', 'tel:0355550147,12'],
  ['212 555 0147,12', 'tel:2125550147,12'],
  ['+1 212 555 0147 (9-5)', 'tel:+12125550147'],
  ['212 555 0147 (9-5)', 'tel:2125550147'],
  ['212 555 0147 9am-5pm', 'tel:2125550147'],
  ['212 555 0147 24/7', 'tel:2125550147'],
  ['+44 20 7946 0111-3', 'tel:+442079460111'],
  ['03-5555-0147~9', 'tel:0355550147'],
  ['2555 0123/24/25', 'tel:25550123'],
  ['+44 020 7946 0111', 'tel:+442079460111'],
  ['+44 20 7946 0111 +44 7700 900142', 'tel:+442079460111'],
  ['020 7946 0111 020 7946 0112', 'tel:02079460111'],
  ['T 020 7946 0111 M 07700 900142', 'tel:02079460111'],
  ['020 7946 0111 (mobile)', 'tel:02079460111'],
  ['0049 7031 / 555014', 'tel:00497031555014'],
  ['212 555 0147 EXT12', 'tel:2125550147,12'],
  ['[212] 555•0147', 'tel:2125550147'],
  ['Office 2: 212 555 0147', 'tel:2125550147'],
  ['212 555 0147 9-5', 'tel:2125550147'],
  ['1-800-555-CALL (2255)', 'tel:18005552255'],
  ['212 ? 555 0147', null],
  ['*123#', null],
  ['ask reception', null],
  ['call me 123 maybe', null],
  ['020 79A6 0111', null],
])('the phone %s dials %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['example.com', 'https://example.com'],
  ['HTTP://Example.com/Team', 'http://example.com/Team'],
  ['müller.example', 'https://müller.example'],
  ['javascript:alert(1)', null],
  ['file:///etc/hosts', null],
  ['example.com@other.example', null],
])('the website %s opens %s', (website, expectedUrl) => {
  expect(getWebsiteUrl(website)).toBe(expectedUrl);
});

test('an email address cannot add mail headers', () => {
  expect(getEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test('a network name from another app still links to the profile', () => {
  expect(getSocialUrl({ network: 'Twitter', handle: '@dana' })).toBe('https://x.com/dana');
});

test('any text opens only a web, mail or phone URL', () => {
  const prefix = fc.constantFrom(
    '',
    'javascript:',
    'intent://',
    'sms:',
    'file://',
    '//',
    'example.com/',
  );
  const network = fc.constantFrom(...SOCIAL_NETWORKS.map(({ id }) => id));
  fc.assert(
    fc.property(
      prefix,
      fc.oneof(fc.fullUnicodeString(), fc.domain(), fc.emailAddress()),
      network,
      (start, rest, id) => {
        const text = start + rest;
        const urls = [
          getPhoneUrl(text),
          getEmailUrl(text),
          getWebsiteUrl(text),
          getSocialUrl({ network: id, handle: text }),
        ];
        for (const url of urls.filter(Boolean)) expect(url).toMatch(/^(https?:\/\/|mailto:|tel:)/);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
