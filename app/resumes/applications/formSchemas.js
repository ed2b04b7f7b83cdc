import { z } from 'zod';
import { parseWebsite } from '../../contacts/links';
import { postingFormSchema } from '../formSchemas';

const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 10_000;

const name = z.string().trim().max(MAX_NAME_LENGTH, 'Use up to 200 characters');
const longText = z.string().trim().max(MAX_TEXT_LENGTH, 'Use up to 10,000 characters');

export const applicationFormSchema = z.object({
  company: name.min(1, 'Enter the company'),
  role: name,
  link: z
    .string()
    .trim()
    .refine((link) => !link || parseWebsite(link), 'Enter a web address, like example.com/jobs'),
  ...postingFormSchema.shape,
  notes: longText,
  resumeId: z.string().nullable(),
});

export const introductionFormSchema = z.object({ headline: name, summary: longText });

export const nextStepFormSchema = z.object({
  nextStep: name.min(1, 'Say what comes next'),
  nextStepOn: z.string().nullable(),
});

export const letterFormSchema = z.object({
  recipient: longText,
  greeting: name,
  paragraphs: z.array(longText),
  closing: longText,
  sourceCompanies: z.array(z.string()),
});
