import { z } from 'zod';
import { replaceLoneSurrogates } from '../utils/text';
import { getEmailUrl } from './links';
import { getNameParts } from './person';

export const DEFAULT_EMAIL_TEMPLATE = {
  subject: 'Good to meet you at {event}',
  body: 'Hi {first name},\n\nIt was good to meet you at {event}. I’d like to stay in touch.\n\nBest,\n{my name}',
};

const PLACEHOLDER_NAMES = ['first name', 'event', 'my name'];

// An empty value takes the preposition and the space before it along: "at {event}." becomes ".".
const PLACEHOLDER_PATTERN = /((?: (?:at|in|during))? ?)\{ ?([^{}\n]{1,30}?) ?\}/gi;

const templateTextSchema = z
  .string()
  .trim()
  .superRefine((text, context) => {
    for (const [, , name] of text.matchAll(PLACEHOLDER_PATTERN)) {
      if (PLACEHOLDER_NAMES.includes(name.toLowerCase())) continue;
      context.addIssue({ code: 'custom', message: `Deckle can’t fill in {${name}}` });
    }
  });

/** The rules of the template form. */
export const emailTemplateSchema = z.object({
  subject: templateTextSchema,
  body: templateTextSchema,
});

/** Returns the { subject, body } of `template` for `contact`. */
export function fillEmailTemplate(template, contact, ownName) {
  const values = new Map([
    ['first name', getNameParts(contact).givenName],
    ['event', contact.metAt],
    ['my name', ownName],
  ]);
  const fillText = (text) =>
    text.replace(PLACEHOLDER_PATTERN, (placeholder, lead, name) => {
      const value = values.get(name.toLowerCase());
      if (value === undefined) return placeholder;
      return value && lead + value;
    });
  return { subject: fillText(template.subject), body: fillText(template.body).trimEnd() };
}

/** Returns the mailto: URL of the first valid email address of `contact`, or undefined. */
export const findEmailUrl = (contact) => contact.emails.map(getEmailUrl).find(Boolean);

/** Returns the URL that opens a draft. `contact` must have a valid email address. */
export function getDraftUrl(contact, { subject, body }) {
  const encodeText = (text) => encodeURIComponent(replaceLoneSurrogates(text));
  const encodedSubject = encodeText(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeText(body.replace(/\r?\n/g, '\r\n'));
  return `${findEmailUrl(contact)}?subject=${encodedSubject}&body=${encodedBody}`;
}
