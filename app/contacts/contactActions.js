import { joinNonEmpty } from '../utils/text';
import { getPhoneUrl } from './links';
import { getPhoneLabelTitle, listPhones } from './person';
import { getDialNumber } from './phoneDialling';
import { hasPhone, parsePhones } from './phoneNumbers';
import { getSocialUrl } from './socials';

// A message is most likely to arrive at the first of these labels.
const MESSAGE_LABELS = ['mobile', ''];

export const listVoicePhones = (person) =>
  listPhones(person).filter(({ number, label }) => label !== 'fax' && hasPhone(number));

/** Returns the URL that dials the first number of `person`, who must have a voice phone. */
export const getCallUrl = (person) => getPhoneUrl(listVoicePhones(person)[0].number);

/** Returns the URL of a text message to the mobile of `person`, or else to another voice phone. */
export function getMessageUrl(person) {
  const phones = listVoicePhones(person);
  const preferredPhones = MESSAGE_LABELS.flatMap((label) =>
    phones.filter((phone) => phone.label === label),
  );
  const phone = preferredPhones[0] ?? phones[0];
  return `sms:${getDialNumber(parsePhones(phone.number)[0])}`;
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
