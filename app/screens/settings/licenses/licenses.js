import texts from '../../../../assets/licenses/texts.json';

const createLinkedLicense = (name, url) => ({
  name,
  paragraphs: [`The full license is at ${url}.`],
});

export const APACHE = { name: 'Apache License 2.0', paragraphs: texts.apache };
export const BSD_2 = {
  name: 'BSD 2-Clause License',
  paragraphs: texts.bsd.filter((paragraph) => !paragraph.startsWith('* Neither the name')),
};
export const BSD_3 = { name: 'BSD 3-Clause License', paragraphs: texts.bsd };
export const CC_BY = createLinkedLicense(
  'Creative Commons Attribution 4.0',
  'https://creativecommons.org/licenses/by/4.0/',
);
export const CC_BY_SA = createLinkedLicense(
  'Creative Commons Attribution-ShareAlike 4.0',
  'https://creativecommons.org/licenses/by-sa/4.0/',
);
export const MIT = { name: 'MIT License', paragraphs: texts.mit };
export const MPL = {
  name: 'Mozilla Public License 2.0',
  paragraphs: [
    'This Source Code Form is subject to the terms of the Mozilla Public License, v. 2.0. If a copy of the MPL was not distributed with this file, You can obtain one at https://mozilla.org/MPL/2.0/.',
  ],
};
export const ODC_BY = createLinkedLicense(
  'Open Data Commons Attribution License 1.0',
  'https://opendatacommons.org/licenses/by/1-0/',
);
export const OFL = { name: 'SIL Open Font License 1.1', paragraphs: texts.ofl };
export const SCOWL = { name: 'SCOWL License', paragraphs: texts.scowl };
