import {
  importParsedResume,
  parseResumeText,
} from '../../../app/resumes/imports/text/parseResumeText';
import { formatEntryDates } from '../../../app/resumes/months';

const HEADER = 'Ines Carvalho\nines@example.com';

export const importLines = (...lines) =>
  importParsedResume(parseResumeText([HEADER, ...lines].join('\n')));

export const readEntries = (...lines) => importLines(...lines).entries;

export const describeJob = (job) => [job.heading, job.subheading, job.place, formatEntryDates(job)];
