import fc from 'fast-check';
import {
  DEFAULT_EMAIL_TEMPLATE,
  emailTemplateSchema,
  fillEmailTemplate,
  getDraftUrl,
} from '../../../app/contacts/followUpEmail';
import { buildContact } from '../../fixtures/factories';

test('the default template reads well without any value', () => {
  const shop = buildContact({ fullName: '', company: 'Oriel' });

  expect(fillEmailTemplate(DEFAULT_EMAIL_TEMPLATE, shop, '')).toEqual({
    subject: 'Good to meet you',
    body: 'Hi,\n\nIt was good to meet you. I’d like to stay in touch.\n\nBest,',
  });
});

test('a value that looks like a placeholder stays text', () => {
  const contact = buildContact({ metAt: '{my name} $&' });

  expect(fillEmailTemplate({ subject: '{Event}', body: '' }, contact, 'Ines').subject).toBe(
    '{my name} $&',
  );
});

test('the form refuses an unknown placeholder', () => {
  const { error } = emailTemplateSchema.safeParse({ subject: '', body: 'Hi {surname}' });

  expect(error.issues[0].message).toBe('Deckle can’t fill in {surname}');
});

test('any text stays in its own parameter of the draft URL', () => {
  const contact = buildContact({ emails: ['dana@example.com'] });
  const line = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(line, line, (subject, body) => {
      const { searchParams } = new URL(getDraftUrl(contact, { subject, body }));
      expect(Object.fromEntries(searchParams)).toEqual({ subject, body });
    }),
    { seed: 1 },
  );
});
