import { shortenWebsite } from '../contacts/links';
import { omitExcludedDetails } from '../contacts/sharedDetails';
import { getSocialLabel, getSocialUrl } from '../contacts/socials';
import { joinLines } from '../utils/text';

const DEFAULT_TITLE = 'My resume';

/** Returns `title`, with the lowest number that makes it unique among the titles of `resumes`. */
export function createUniqueTitle(title, resumes) {
  const usedTitles = new Set(resumes.map((resume) => resume.title));
  let uniqueTitle = title;
  for (let number = 2; usedTitles.has(uniqueTitle); number += 1) uniqueTitle = `${title} ${number}`;
  return uniqueTitle;
}

function getProfileLinks(socials) {
  return socials.flatMap((social) => {
    const url = getSocialUrl(social);
    if (!url) return [];
    const label = social.network === 'other' ? '' : getSocialLabel(social.network);
    return { label, url: shortenWebsite(url) };
  });
}

function getPersonalInfo(profile) {
  return {
    name: profile.fullName,
    headline: profile.jobTitle,
    email: profile.emails[0] ?? '',
    phone: profile.phones[0] ?? '',
    location: joinLines(profile.address),
    website: profile.website,
    links: getProfileLinks(profile.socials),
  };
}

/** Returns the values of a new resume, with the shared details of `profile` unless that is null. */
export function getNewResumeValues(profile, resumes) {
  return {
    title: createUniqueTitle(DEFAULT_TITLE, resumes),
    personal: profile ? getPersonalInfo(omitExcludedDetails(profile)) : {},
  };
}

export function getDuplicateValues(resume, resumes) {
  const originalTitle = resume.title.replace(/ copy( \d+)?$/, '') || DEFAULT_TITLE;
  return { ...resume, jobPosting: '', title: createUniqueTitle(`${originalTitle} copy`, resumes) };
}
