import { getWebsiteUrl } from './links';
import { getAddressParts, getNameParts, listExportedPhones } from './person';
import { getSocialLabel, getSocialUrl } from './socials';

const WORK_LABEL = 'work';

const omitEmptyTexts = (texts) =>
  Object.fromEntries(Object.entries(texts).filter(([, text]) => text));

function listAddresses(contact) {
  const { street, city, region, postalCode, country } = getAddressParts(contact);
  const parts = omitEmptyTexts({ street, city, region, postcode: postalCode, country });
  return Object.keys(parts).length > 0 ? [{ label: WORK_LABEL, ...parts }] : [];
}

/** Returns `contact` in the shape of expo-contacts. Notes, tags and meetings stay private. */
export function buildAddressBookRecord(contact) {
  const { alternateName, company, department, jobTitle, emails, website, socials } = contact;
  const { prefix, givenName, middleName, familyName, suffix } = getNameParts(contact);
  const socialLinks = socials.map((social) => ({
    label: getSocialLabel(social.network),
    url: getSocialUrl(social),
  }));
  return {
    ...omitEmptyTexts({ prefix, givenName, middleName, familyName, suffix }),
    ...omitEmptyTexts({ nickname: alternateName, company, department, jobTitle }),
    phones: listExportedPhones(contact).map(({ number, label }) => ({
      label: label === 'fax' ? 'faxWork' : label,
      number,
    })),
    emails: emails.map((email) => ({ label: WORK_LABEL, address: email })),
    addresses: listAddresses(contact),
    urlAddresses: [{ label: WORK_LABEL, url: getWebsiteUrl(website) }, ...socialLinks].filter(
      ({ url }) => url,
    ),
  };
}
