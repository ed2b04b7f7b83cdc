import { SOCIAL_NETWORKS, getSocialNetwork } from '../../../contacts/socials';
import { getMatchRange } from '../segments/splitSegments';

const NETWORK_ALIASES = { fb: 'facebook', ig: 'instagram', insta: 'instagram', twitter: 'x' };
const NETWORK_NAMES = [
  ...SOCIAL_NETWORKS.filter(({ domains }) => domains.length > 0).map(({ id }) => id),
  ...Object.keys(NETWORK_ALIASES),
];
const HANDLE = String.raw`([a-z\d_][\w.-]*\w)(?![\w@])`;
const HANDLE_PATTERN = new RegExp(
  String.raw`\b(${NETWORK_NAMES.join('|')}) ?(?:[:/] ?@?|@)${HANDLE}(?! [a-z]+$)|(?<!\w{2})@${HANDLE}`,
  'gi',
);
const LINKEDIN_PATH_PATTERN = /^\/?in\/([a-z][\w-]{3,})$/;

/** Returns the ranges of "@handle" and of a handle after a network's name. */
export function findHandleRanges({ text }) {
  const path = LINKEDIN_PATH_PATTERN.exec(text);
  if (path)
    return [
      { ...getMatchRange(path), kind: 'social', value: { network: 'linkedin', handle: path[1] } },
    ];
  return [...text.matchAll(HANDLE_PATTERN)].flatMap((match) => {
    const [, label = 'other', labelledHandle, plainHandle] = match;
    const handle = labelledHandle ?? `@${plainHandle}`;
    if (!/[a-z]/i.test(handle) || /\.com$/i.test(handle)) return [];
    const network = getSocialNetwork(NETWORK_ALIASES[label.toLowerCase()] ?? label).id;
    return [{ ...getMatchRange(match), kind: 'social', value: { network, handle } }];
  });
}
