// Writes the license texts of the npm packages in the phone bundles, for the licenses screen.
import fs from 'node:fs';
import path from 'node:path';

import { findPackages } from './bundledPackages';
import {
  exportBundles,
  PLATFORMS,
  readExportedJson,
  REPOSITORY_ROOT,
} from './phoneChecks/exportBundles';

const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'assets/licenses/libraries.json');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

function listModulePaths(platform) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  return readExportedJson(`${bundle}.map`).sources;
}

const splitParagraphs = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());

function readLicense(directory) {
  const readFile = (fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8');
  const { license, author } = JSON.parse(readFile('package.json'));
  const fileNames = fs.readdirSync(directory).filter((name) => LICENSE_FILE_PATTERN.test(name));
  if (fileNames.length > 0) {
    return { name: license, paragraphs: fileNames.sort().map(readFile).flatMap(splitParagraphs) };
  }
  const publisher = author?.name ?? author ?? 'its authors';
  return { name: license, paragraphs: [`Published by ${publisher} under the ${license} license.`] };
}

exportBundles(['--source-maps', '--no-bytecode']);
const packages = findPackages(PLATFORMS.flatMap(listModulePaths));

const librariesByLicense = new Map();
for (const packageName of [...packages.keys()].sort()) {
  const license = readLicense(path.join(REPOSITORY_ROOT, packages.get(packageName)));
  const key = JSON.stringify(license);
  if (!librariesByLicense.has(key)) librariesByLicense.set(key, { packageNames: [], license });
  librariesByLicense.get(key).packageNames.push(packageName);
}
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify([...librariesByLicense.values()], null, 2)}\n`);
