import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../../contacts/links';
import { getPhoneLabelTitle, listPhones } from '../../../contacts/person';
import { hasPhone } from '../../../contacts/phoneNumbers';
import { getSocialNetwork, getSocialUrl, resolveSocial } from '../../../contacts/socials';
import { useServices } from '../../../hooks/useServices';
import { joinLines, replaceLoneSurrogates } from '../../../utils/text';
import { useOpenUrl } from '../useOpenUrl';

const PHONE_ICONS = new Map([
  ['mobile', 'cellphone'],
  ['fax', 'fax'],
]);

const formatHandle = (handle) => (/^[\w.-]+$/.test(handle) ? `@${handle}` : handle);

/** Returns the contact's details as { label, icon, text, open }. `open` is null without a URL. */
export function useContactLinks(contact) {
  const { emails, website, socials, address } = contact;
  const { linking } = useServices();
  const openUrl = useOpenUrl();

  const createLink = (label, icon, text, url) => ({
    label,
    icon,
    text,
    open: url && (() => openUrl(url)),
  });
  // A phone URL needs the numbering plans, which load only after a tap.
  const createPhoneLink = ({ number, label }) => ({
    label: getPhoneLabelTitle(label),
    icon: PHONE_ICONS.get(label) ?? 'phone-outline',
    text: number,
    open: hasPhone(number) ? () => openUrl(getPhoneUrl(number)) : null,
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
    ...socials.map(resolveSocial).map(createSocialLink),
    createLink(
      'Address',
      'map-outline',
      address,
      linking.getMapsUrl(replaceLoneSurrogates(joinLines(address))),
    ),
  ].filter((link) => link.text);
}
