import { z } from 'zod';
import { collapseWhitespace } from '../utils/text';
import { getPhoneUrl, isEmail, parseWebsite } from './links';
import { normalizeDigits } from './phoneNumbers';
import { getSocialNetwork, parseSocialUrl } from './socials';

// Zero-width and direction marks, which come along when text is copied from other apps.
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const cleanText = (text) => text.replace(INVISIBLE_PATTERN, '').trim();

function normalizeEmail(text) {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return cleanText(address)
    .normalize('NFKC')
    .replace(/^mailto:\s*([^?]*).*$/i, '$1')
    .replace(/[.,;]$/, '')
    .toLowerCase();
}

function normalizeWebsite(text) {
  const website = parseWebsite(cleanText(text).replace(/[.,;]$/, ''));
  return website ? website.scheme + website.host + website.path : cleanText(text);
}

function normalizeSocial({ network, handle }) {
  const cleanHandle = cleanText(handle);
  const isBareHandle = !cleanHandle.includes('/') && getSocialNetwork(network).profileUrlPrefix;
  if (isBareHandle) return { network, handle: cleanHandle.replace(/^@/, '') };
  return parseSocialUrl(cleanHandle) ?? { network, handle: cleanHandle };
}

const createOptionalSchema = (normalize, isValid, message) =>
  z
    .string()
    .overwrite(normalize)
    .refine((text) => text === '' || Boolean(isValid(text)), message);

export const emailSchema = createOptionalSchema(
  normalizeEmail,
  isEmail,
  'Enter a full address, like name@example.com',
);
export const websiteSchema = createOptionalSchema(
  normalizeWebsite,
  parseWebsite,
  'Enter a web address, like example.com',
);
const phoneSchema = createOptionalSchema(
  (text) => normalizeDigits(cleanText(text)).replace(/^tel:\s*/i, ''),
  getPhoneUrl,
  'Enter a phone number, like +44 20 7946 0000',
);
const handleSchema = createOptionalSchema(
  cleanText,
  (handle) => !/[/:]/.test(handle) || parseWebsite(handle),
  'Enter a user name or a full profile link',
);

const lineSchema = z.string().overwrite((text) => collapseWhitespace(cleanText(text)));
const paragraphSchema = z.string().overwrite((text) => text.replace(/\r\n?/g, '\n').trim());

// react-hook-form lists hold objects, so each phone and email is a { value } row in a form.
const personShape = {
  fullName: lineSchema,
  jobTitle: lineSchema,
  company: lineSchema,
  phones: z.array(z.object({ value: phoneSchema })),
  emails: z.array(z.object({ value: emailSchema })),
  website: websiteSchema,
  socials: z.array(z.object({ network: z.string(), handle: handleSchema })),
  address: paragraphSchema,
};

const toRows = (values = []) => (values.length > 0 ? values : ['']).map((value) => ({ value }));
const fromRows = (rows) => [...new Set(rows.map(({ value }) => value).filter(Boolean))];

const toRecordValues = (formValues) => ({
  ...formValues,
  phones: fromRows(formValues.phones),
  emails: fromRows(formValues.emails),
  socials: formValues.socials.map(normalizeSocial).filter(({ handle }) => handle),
});

/** Turns the values of the profile form into record values. */
export const personFormSchema = z.object(personShape).transform(toRecordValues);

/** Turns the values of the contact and review forms into record values. */
export const contactFormSchema = z
  .object({
    ...personShape,
    metAt: lineSchema,
    metOn: z.iso.date().nullable(),
    followUpOn: z.iso.date().nullable(),
    tagIds: z.array(z.string()),
    notes: paragraphSchema,
  })
  .superRefine(({ fullName, company }, context) => {
    if (fullName || company) return;
    context.addIssue({ code: 'custom', path: ['fullName'], message: 'Add a name or a company' });
  })
  .transform(toRecordValues);

export function toPersonFormValues(person) {
  return {
    fullName: person?.fullName ?? '',
    jobTitle: person?.jobTitle ?? '',
    company: person?.company ?? '',
    phones: toRows(person?.phones),
    emails: toRows(person?.emails),
    website: person?.website ?? '',
    socials: person?.socials ?? [],
    address: person?.address ?? '',
  };
}

export function toContactFormValues(contact) {
  return {
    ...toPersonFormValues(contact),
    metAt: contact?.metAt ?? '',
    metOn: contact?.metOn ?? null,
    followUpOn: contact?.followUpOn ?? null,
    tagIds: contact?.tagIds ?? [],
    notes: contact?.notes ?? '',
  };
}
