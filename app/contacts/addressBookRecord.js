import { getWebsiteUrl } from './links';
import { splitPersonName } from './personName';
import { getSocialLabel, getSocialUrl } from './socials';

const LABEL = 'work';

/** Returns `contact` in the shape of expo-contacts. Notes, tags and meetings stay private. */
export function buildAddressBookRecord(contact) {
  const { fullName, company, jobTitle, phones, emails, website, socials, address } = contact;
  const texts = Object.entries({ ...splitPersonName(fullName), company, jobTitle });
  const websiteLinks = website ? [{ label: LABEL, url: getWebsiteUrl(website) ?? website }] : [];
  const socialLinks = socials.map((social) => ({
    label: getSocialLabel(social.network),
    url: getSocialUrl(social) ?? social.handle,
  }));
  return {
    ...Object.fromEntries(texts.filter(([, text]) => text)),
    phones: phones.map((number) => ({ label: LABEL, number })),
    emails: emails.map((email) => ({ label: LABEL, address: email })),
    addresses: address ? [{ label: LABEL, street: address }] : [],
    urlAddresses: [...websiteLinks, ...socialLinks],
  };
}
