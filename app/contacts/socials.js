import { getWebsiteUrl, parseWebsite } from './links';

const defineNetwork = (id, label, icon, domains, profilePath = '/') => ({
  id,
  label,
  icon,
  domains,
  profilePath,
  profileUrlPrefix: domains.length > 0 ? `https://${domains[0]}${profilePath}` : null,
});

export const SOCIAL_NETWORKS = [
  defineNetwork('linkedin', 'LinkedIn', 'linkedin', ['linkedin.com'], '/in/'),
  defineNetwork('x', 'X', 'twitter', ['x.com', 'twitter.com']),
  defineNetwork('github', 'GitHub', 'github', ['github.com']),
  defineNetwork('instagram', 'Instagram', 'instagram', ['instagram.com']),
  defineNetwork('facebook', 'Facebook', 'facebook', ['facebook.com', 'fb.com', 'fb.me']),
  defineNetwork('youtube', 'YouTube', 'youtube', ['youtube.com'], '/@'),
  defineNetwork('tiktok', 'TikTok', 'music-note', ['tiktok.com'], '/@'),
  defineNetwork('telegram', 'Telegram', 'send', ['t.me']),
  defineNetwork('xing', 'Xing', 'account-network-outline', ['xing.com'], '/profile/'),
  defineNetwork('behance', 'Behance', 'palette-outline', ['behance.net']),
  defineNetwork('dribbble', 'Dribbble', 'basketball', ['dribbble.com']),
  defineNetwork('bluesky', 'Bluesky', 'butterfly', ['bsky.app'], '/profile/'),
  defineNetwork('threads', 'Threads', 'at', ['threads.net', 'threads.com'], '/@'),
  defineNetwork('other', 'Other', 'link-variant', []),
];

// The networks whose user names can look like a domain: "dana.reyes".
const DOTTED_NAME_NETWORK_IDS = [
  'bluesky',
  'facebook',
  'instagram',
  'threads',
  'tiktok',
  'youtube',
];

const NETWORKS_BY_NAME = new Map(SOCIAL_NETWORKS.map((network) => [network.id, network]));
NETWORKS_BY_NAME.set('twitter', NETWORKS_BY_NAME.get('x'));

/** Returns the network called `name`. An unknown name, as a backup may hold, keeps its label. */
export function getSocialNetwork(name) {
  const knownNetwork = NETWORKS_BY_NAME.get(name.toLowerCase());
  const otherNetwork = NETWORKS_BY_NAME.get('other');
  return knownNetwork ?? { ...otherNetwork, label: name || otherNetwork.label };
}

export function getSocialLabel(name) {
  return getSocialNetwork(name).label;
}

/**
 * Returns { network, handle } for a URL on a known network's domain, otherwise null.
 * A URL that is not a plain profile, such as a company page, stays whole as the handle.
 */
export function parseSocialUrl(text) {
  const website = parseWebsite(text);
  const network = SOCIAL_NETWORKS.find(({ domains }) =>
    domains.some((domain) => website?.host === domain || website?.host.endsWith(`.${domain}`)),
  );
  if (!network) return null;
  const { profilePath } = network;
  const isProfilePath = website.path.toLowerCase().startsWith(profilePath);
  const handle = /^([\p{L}\p{N}._-]+)\/?(?:[?#].*)?$/u.exec(
    website.path.slice(profilePath.length),
  )?.[1];
  const isPlainProfile = isProfilePath && handle && !handle.endsWith('.php');
  return { network: network.id, handle: isPlainProfile ? handle : website.host + website.path };
}

/** True if `handle` is a web address rather than a user name of `network`. */
function isLink(network, handle) {
  if (handle.includes('/')) return true;
  const isUserName = DOTTED_NAME_NETWORK_IDS.includes(network.id) && !/^www\./i.test(handle);
  return !isUserName && Boolean(parseWebsite(handle));
}

/** Returns the { network, handle } that a link really has, whichever network was chosen for it. */
export function resolveSocial({ network, handle }) {
  const chosenNetwork = getSocialNetwork(network);
  if (!chosenNetwork.profileUrlPrefix) return parseSocialUrl(handle) ?? { network, handle };
  if (!isLink(chosenNetwork, handle)) return { network, handle: handle.replace(/^@/, '') };
  return parseSocialUrl(handle) ?? { network: 'other', handle };
}

/** Returns the profile's URL, or null when `handle` does not identify one. */
export function getSocialUrl(social) {
  const { network, handle } = resolveSocial({ ...social, handle: social.handle.trim() });
  const { profileUrlPrefix } = getSocialNetwork(network);
  if (!profileUrlPrefix || handle.includes('/')) return getWebsiteUrl(handle);
  return /^[\p{L}\p{N}._-]+$/u.test(handle) ? profileUrlPrefix + encodeURIComponent(handle) : null;
}

/** False for a name with spaces on a known network, or for a malformed link. */
export function isValidSocial(social) {
  const isFreeText =
    !getSocialNetwork(social.network).profileUrlPrefix && !/[/:]/.test(social.handle);
  return isFreeText || getSocialUrl(social) !== null;
}
