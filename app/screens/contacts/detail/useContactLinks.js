import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../../contacts/links';
import { getSocialNetwork, getSocialUrl } from '../../../contacts/socials';
import { useServices } from '../../../hooks/useServices';
import { joinLines } from '../../../utils/text';

const formatHandle = (handle) => (/^[\w.-]+$/.test(handle) ? `@${handle}` : handle);

/** Returns the contact's details as { label, icon, text, open }. `open` is null without a URL. */
export function useContactLinks({ phones, emails, website, socials, address }) {
  const { linking } = useServices();

  const openUrl = (url) =>
    linking.openUrl(url).catch((cause) => {
      throw new Error('No app on this phone can open that.', { cause });
    });
  const createLink = (label, icon, text, url) => ({
    label,
    icon,
    text,
    open: url && (() => openUrl(url)),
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
    ...phones.map((phone) => createLink('Phone', 'phone-outline', phone, getPhoneUrl(phone))),
    ...emails.map((email) => createLink('Email', 'email-outline', email, getEmailUrl(email))),
    createLink('Website', 'web', website, getWebsiteUrl(website)),
    ...socials.map(createSocialLink),
    createLink('Address', 'map-outline', address, linking.getMapsUrl(joinLines(address))),
  ].filter((link) => link.text);
}
