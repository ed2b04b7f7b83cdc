import { z } from 'zod';
import { collapseWhitespace } from '../utils/text';
import { isEmail, parseWebsite } from './links';
import { listPhoneFields, toPhoneFields } from './person';
import { hasPhone, normalizeDigits, splitPhoneField } from './phoneNumbers';
import { isValidSocial, resolveSocial } from './socials';

// Zero-width and direction marks, which come along when text is copied from other apps.
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const cleanText = (text) => text.replace(INVISIBLE_PATTERN, '').trim();

const normalizePhone = (text) => normalizeDigits(cleanText(text)).replace(/^tel:\s*/i, '');

function normalizeEmail(text) {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return cleanText(address)
    .normalize('NFKC')
    .replace(/^mailto:([^?]*).*$/is, (url, mailbox) => mailbox.trim())
    .replace(/[.,;]$/, '')
    .toLowerCase();
}

function normalizeWebsite(text) {
  const website = parseWebsite(cleanText(text).replace(/[.,;]$/, ''));
  return website ? website.scheme + website.host + website.path : cleanText(text);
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
// An unchanged `storedValue` is valid, so that a number stored under older rules blocks no edit.
const phoneRowSchema = z
  .object({ value: z.string(), label: z.string(), storedValue: z.string() })
  .refine(
    ({ value, storedValue }) =>
      value === storedValue || cleanText(value) === '' || hasPhone(normalizePhone(value)),
    { path: ['value'], message: 'Enter a phone number, like +44 20 7946 0000' },
  );
const socialRowSchema = z
  .looseObject({ network: z.string(), handle: z.string().overwrite(cleanText) })
  .refine((social) => social.handle === '' || isValidSocial(social), {
    path: ['handle'],
    message: 'Enter a user name or a full profile link',
  });

const lineSchema = z.string().overwrite((text) => collapseWhitespace(cleanText(text)));
const paragraphSchema = z.string().overwrite((text) => text.replace(/\r\n?/g, '\n').trim());

// Parts that a file or the user supplied apply only while the field still holds `text`.
const createSuppliedPartsSchema = (textSchema) =>
  z.object({ text: textSchema, parts: z.looseObject({}) }).nullable();

// react-hook-form lists hold objects, so each phone and email is a { value } row in a form. Faxes
// follow the phones, so the row `phones.0` holds the record's `phones[0]`.
const personShape = {
  fullName: lineSchema,
  alternateName: lineSchema,
  jobTitle: lineSchema,
  department: lineSchema,
  company: lineSchema,
  phones: z.array(phoneRowSchema),
  emails: z.array(z.object({ value: emailSchema })),
  website: websiteSchema,
  socials: z.array(socialRowSchema),
  address: paragraphSchema,
  suppliedName: createSuppliedPartsSchema(lineSchema),
  suppliedAddress: createSuppliedPartsSchema(paragraphSchema),
};

const toRows = (values = []) => (values.length > 0 ? values : ['']).map((value) => ({ value }));
const fromRows = (rows) => [...new Set(rows.map(({ value }) => value).filter(Boolean))];

export const EMPTY_PHONE_ROW = { value: '', label: '', storedValue: '' };

function toPhoneRows(person) {
  // Only a stored record has `updatedAt`.
  const rows = listPhoneFields(person).map(({ number, label }) => ({
    value: number,
    label,
    storedValue: person.updatedAt ? number : '',
  }));
  return rows.length > 0 ? rows : [EMPTY_PHONE_ROW];
}

const fromPhoneRows = (rows) =>
  toPhoneFields(
    rows.flatMap(({ value, label, storedValue }) =>
      (value === storedValue ? [value] : splitPhoneField(normalizePhone(value))).map((number) => ({
        number,
        label,
      })),
    ),
  );

const toSuppliedParts = (text = '', parts) => (parts ? { text, parts } : null);

function fromSuppliedParts(supplied, text) {
  if (supplied?.text !== text) return null;
  const trimPart = ([name, part]) => [name, typeof part === 'string' ? part.trim() : part];
  return Object.fromEntries(Object.entries(supplied.parts).map(trimPart));
}

const toRecordValues = ({ suppliedName, suppliedAddress, ...formValues }) => ({
  ...formValues,
  nameParts: fromSuppliedParts(suppliedName, formValues.fullName),
  addressParts: fromSuppliedParts(suppliedAddress, formValues.address),
  ...fromPhoneRows(formValues.phones),
  emails: fromRows(formValues.emails),
  socials: formValues.socials
    .map((social) => ({ ...social, ...resolveSocial(social) }))
    .filter(({ handle }) => handle),
});

/** Turns the values of the profile form into record values. */
export const ownCardFormSchema = z
  .object({ ...personShape, label: lineSchema })
  .transform(toRecordValues);

/** Returns the person in `formValues` that are still being typed and may be invalid. */
export const toDraftPerson = (formValues) =>
  toRecordValues({
    ...formValues,
    emails: formValues.emails.map(({ value }) => ({ value: normalizeEmail(value) })),
  });

/** Turns the values of the contact and review forms into record values. */
export const contactFormSchema = z
  .object({
    ...personShape,
    metAt: lineSchema,
    metOn: z.iso.date().nullable(),
    followUpOn: z.iso.date().nullable(),
    followUpNote: lineSchema,
    tagIds: z.array(z.string()),
    notes: paragraphSchema,
  })
  .superRefine(({ fullName, company }, context) => {
    if (fullName || company) return;
    context.addIssue({ code: 'custom', path: ['fullName'], message: 'Add a name or a company' });
  })
  .transform((values) => ({
    ...toRecordValues(values),
    followUpNote: values.followUpOn ? values.followUpNote : '',
  }));

export function toPersonFormValues(person) {
  return {
    fullName: person?.fullName ?? '',
    alternateName: person?.alternateName ?? '',
    jobTitle: person?.jobTitle ?? '',
    department: person?.department ?? '',
    company: person?.company ?? '',
    phones: toPhoneRows(person ?? {}),
    emails: toRows(person?.emails),
    website: person?.website ?? '',
    socials: person?.socials ?? [],
    address: person?.address ?? '',
    suppliedName: toSuppliedParts(person?.fullName, person?.nameParts),
    suppliedAddress: toSuppliedParts(person?.address, person?.addressParts),
  };
}

export function toContactFormValues(contact) {
  return {
    ...toPersonFormValues(contact),
    metAt: contact?.metAt ?? '',
    metOn: contact?.metOn ?? null,
    followUpOn: contact?.followUpOn ?? null,
    followUpNote: contact?.followUpNote ?? '',
    tagIds: contact?.tagIds ?? [],
    notes: contact?.notes ?? '',
  };
}
