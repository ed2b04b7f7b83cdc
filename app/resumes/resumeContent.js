import { getEmailUrl, getPhoneUrl, getWebsiteUrl, shortenWebsite } from '../contacts/links';
import { formatEntryDates } from './months';
import { getSectionEntries, SECTION_TITLES } from './sections';

const LIST_MARKER_PATTERN = /^\s*(?:[•●▪◦‣·\uf0b7]|[-–*](?=\s))/;
const WRAPPED_LINE_PATTERN = /[ \t]*\r?\n[ \t]*(?=\p{Ll})/gu;

/** A printed link is not clickable, so the URL is always shown. A label that it repeats is omitted. */
function formatLink({ label, url }) {
  const address = shortenWebsite(url);
  if (!address) return label.trim();
  const isLabelUseful = !address.toLowerCase().includes(label.trim().toLowerCase());
  return isLabelUseful ? `${label.trim()}: ${address}` : address;
}

function getContactDetails({ email, phone, location, website, links }) {
  return [
    { text: email.trim(), url: getEmailUrl(email) },
    { text: phone.trim(), url: getPhoneUrl(phone) },
    { text: location.trim(), url: null },
    { text: shortenWebsite(website), url: getWebsiteUrl(website) },
    ...links.map((link) => ({ text: formatLink(link), url: getWebsiteUrl(link.url) })),
  ].filter(({ text }) => text);
}

/** In a marked list, as copied from a PDF, a line in lowercase continues the item above it. */
const joinWrappedLines = (text) =>
  LIST_MARKER_PATTERN.test(text) ? text.replace(WRAPPED_LINE_PATTERN, ' ') : text;

/** Returns one bullet per line of `bullets`, without the list markers that pasted text carries. */
export function normalizeBullets(bullets) {
  return bullets
    .flatMap((bullet) => joinWrappedLines(bullet).split(/[\r\n]+/))
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter(Boolean);
}

function getEntryContent(entry) {
  return {
    heading: entry.heading.trim(),
    subheading: entry.subheading.trim(),
    place: entry.place.trim(),
    level: entry.level.trim(),
    dates: formatEntryDates(entry),
    bullets: normalizeBullets(entry.bullets),
  };
}

const hasText = (entryContent) => Object.values(entryContent).some((value) => value.length > 0);

/** Returns the printable content: no hidden entry, blank value or empty section. */
export function getResumeContent(resume, entries) {
  const visibleEntries = entries.filter((entry) => !entry.hidden);
  return {
    name: resume.personal.name.trim(),
    headline: resume.personal.headline.trim(),
    contactDetails: getContactDetails(resume.personal),
    summary: resume.summary.trim(),
    sections: resume.sectionOrder
      .map((id) => ({
        id,
        title: SECTION_TITLES[id],
        entries: getSectionEntries(visibleEntries, id).map(getEntryContent).filter(hasText),
      }))
      .filter((section) => section.entries.length > 0),
  };
}
