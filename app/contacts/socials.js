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

/** Returns the profile's URL, or null when `handle` does not identify one. */
export function getSocialUrl({ network, handle }) {
  const { profileUrlPrefix } = getSocialNetwork(network);
  if (!profileUrlPrefix || handle.includes('/')) return getWebsiteUrl(handle);
  const userName = handle.trim().replace(/^@/, '');
  return /^[\p{L}\p{N}._-]+$/u.test(userName)
    ? profileUrlPrefix + encodeURIComponent(userName)
    : null;
}
