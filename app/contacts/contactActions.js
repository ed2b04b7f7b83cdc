import { joinNonEmpty } from '../utils/text';
import { getPhoneUrl } from './links';
import { createMobileDetector } from './numberingPlans';
import { getPhoneLabelTitle, listPhones } from './person';
import { getDialNumber } from './phoneDialling';
import { hasPhone, parsePhones } from './phoneNumbers';
import { getSocialUrl } from './socials';

export const listVoicePhones = (person) =>
  listPhones(person).filter(({ number, label }) => label !== 'fax' && hasPhone(number));

/** Returns the URL that dials the first number of `person`, who must have a voice phone. */
export const getCallUrl = (person) => getPhoneUrl(listVoicePhones(person)[0].number);

/** Returns the URL of a text message to the mobile of `person`, or else to another voice phone. */
export function getMessageUrl(person) {
  const isMobileNumber = createMobileDetector();
  const phones = listVoicePhones(person).map(({ number, label }) => ({
    label,
    number: getDialNumber(parsePhones(number)[0]),
  }));
  const phone =
    phones.find(({ label }) => label === 'mobile') ??
    phones.find(({ number }) => number[0] === '+' && isMobileNumber(number)) ??
    phones.find(({ label }) => label === '') ??
    phones[0];
  return `sms:${phone.number}`;
}

/** Returns the details of `person` for the clipboard, without private notes. */
export function formatContactText(person) {
  return joinNonEmpty(
    [
      person.fullName,
      person.alternateName,
      joinNonEmpty([person.jobTitle, person.department], ', '),
      person.company,
      ...listPhones(person).map(({ number, label }) => `${getPhoneLabelTitle(label)}: ${number}`),
      ...person.emails,
      person.website,
      ...person.socials.map((social) => getSocialUrl(social) ?? social.handle),
      person.address,
    ],
    '\n',
  );
}
