import {
  buildQrPayload,
  MAX_PAYLOAD_BYTE_COUNT,
  TARGET_PAYLOAD_BYTE_COUNT,
} from '../../../app/contacts/qrPayload';
import { buildProfileOfByteCount } from '../../fixtures/cardProfiles';
import { buildProfile } from '../../fixtures/factories';
import { parseVCard } from '../../support/parseVCard';

const SOCIALS = [{ network: 'github', handle: 'dana' }];
const ADDRESS = '1 High Street';
const buildPayload = (fields) =>
  buildQrPayload(buildProfile({ socials: SOCIALS, address: ADDRESS, ...fields }));

test('keeps every field of a payload of exactly 1,200 bytes', () => {
  const profile = buildProfileOfByteCount(TARGET_PAYLOAD_BYTE_COUNT, { socials: SOCIALS });
  const { text, notice } = buildQrPayload(profile);
  expect([Buffer.byteLength(text), notice]).toEqual([1200, '']);
});

test('omits only the socials from a payload of 1,201 bytes', () => {
  const { text, notice } = buildQrPayload(
    buildProfileOfByteCount(TARGET_PAYLOAD_BYTE_COUNT + 1, { socials: SOCIALS, address: ADDRESS }),
  );
  expect(parseVCard(text)).not.toHaveProperty('note');
  expect(parseVCard(text)).toHaveProperty('adr');
  expect(notice).toBe('Social links were left out to keep the code easy to scan.');
});

test('also omits the address when omitting the socials is not enough', () => {
  const { text, notice } = buildPayload({ address: 'x'.repeat(1200) });
  expect(parseVCard(text)).not.toHaveProperty('adr');
  expect(notice).toBe('Social links and your address were left out to keep the code easy to scan.');
});

test('mentions no socials when the profile has none', () => {
  expect(buildPayload({ socials: [], address: 'x'.repeat(1200) }).notice).toBe(
    'Your address was left out to keep the code easy to scan.',
  );
});

test('counts bytes, not characters', () => {
  expect(parseVCard(buildPayload({ address: '山'.repeat(400) }).text)).not.toHaveProperty('adr');
});

test('names the longest field when the code stays above 1,200 bytes', () => {
  expect(buildPayload({ socials: [], address: '', company: 'x'.repeat(1500) })).toMatchObject({
    status: 'ready',
    notice: 'Shorten your company name if it doesn’t scan.',
  });
});

test('names the field to shorten when no QR code holds the payload', () => {
  const profile = buildProfileOfByteCount(MAX_PAYLOAD_BYTE_COUNT + 1, { socials: [], address: '' });
  expect(buildQrPayload(profile)).toEqual({
    status: 'tooLong',
    notice: 'Your details don’t fit in a QR code. Shorten your website address.',
  });
});

test.each(['', '  '])('has no code for the name %j', (fullName) => {
  expect(buildPayload({ fullName }).status).toBe('missingName');
});
