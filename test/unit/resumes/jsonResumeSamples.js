import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { importJsonResume } from '../../../app/resumes/jsonResume/importJsonResume';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('@jsonresume/schema'));

export const SAMPLE_PATHS = [
  'sample.resume.json',
  ...readdirSync(path.join(PACKAGE_DIRECTORY, 'examples')).map((name) => `examples/${name}`),
];

export const readSample = (samplePath) =>
  readFileSync(path.join(PACKAGE_DIRECTORY, samplePath), 'utf8');

export const importDocument = (jsonResume) => importJsonResume(JSON.stringify(jsonResume));

export const importJob = (job) => importDocument({ work: [{ position: 'Baker', ...job }] });
