import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../../contacts/links';
import { getPhoneLabelTitle, listPhones } from '../../../contacts/person';
import { getSocialNetwork, getSocialUrl } from '../../../contacts/socials';
import { useServices } from '../../../hooks/useServices';
import { joinLines, replaceLoneSurrogates } from '../../../utils/text';

const PHONE_ICONS = new Map([
  ['mobile', 'cellphone'],
  ['fax', 'fax'],
]);

const formatHandle = (handle) => (/^[\w.-]+$/.test(handle) ? `@${handle}` : handle);

/** Returns the contact's details as { kind, label, icon, text, open }. `open` is null without a URL. */
export function useContactLinks(contact) {
  const { emails, website, socials, address } = contact;
  const { linking } = useServices();

  const openUrl = (url) =>
    linking.openUrl(url).catch((cause) => {
      throw new Error('No app on this phone can open that.', { cause });
    });
  const createLink = (label, icon, text, url) => ({
    kind: label.toLowerCase(),
    label,
    icon,
    text,
    open: url && (() => openUrl(url)),
  });
  const createPhoneLink = ({ number, label }) => ({
    ...createLink(
      getPhoneLabelTitle(label),
      PHONE_ICONS.get(label) ?? 'phone-outline',
      number,
      getPhoneUrl(number),
    ),
    kind: label === 'fax' ? 'fax' : 'phone',
  });
  const createSocialLink = (social) => {
    const { label, icon, profileUrlPrefix } = getSocialNetwork(social.network);
    return createLink(
      label,
      icon,
      profileUrlPrefix ? formatHandle(social.handle) : social.handle,
      getSocialUrl(social),
    );
  };

  return [
    ...listPhones(contact).map(createPhoneLink),
    ...emails.map((email) => createLink('Email', 'email-outline', email, getEmailUrl(email))),
    createLink('Website', 'web', website, getWebsiteUrl(website)),
    ...socials.map(createSocialLink),
    createLink(
      'Address',
      'map-outline',
      address,
      linking.getMapsUrl(replaceLoneSurrogates(joinLines(address))),
    ),
  ].filter((link) => link.text);
}
