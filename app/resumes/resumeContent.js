import { getEmailUrl, getPhoneUrl, getWebsiteUrl, shortenWebsite } from '../contacts/links';
import { foldText } from '../utils/text';
import { getHighlights, normalizeBullets } from './highlights';
import { getResumeLocale, LANGUAGES } from './languages';
import { formatEntryDates } from './months';
import {
  getSectionEntries,
  getSectionKind,
  getSections,
  getSectionTitle,
  groupSkills,
} from './sections';

/**
 * What a template prints. Text is trimmed and in the resume's language; a missing value is ''.
 * @typedef {object} ResumeContent
 * @property {string} languageCode A key of LANGUAGES.
 * @property {'ltr' | 'rtl'} direction
 * @property {string} name
 * @property {string} headline
 * @property {string} contactTitle The heading of a side column's contact details.
 * @property {{ text: string, url: ?string }[]} contactDetails
 * @property {SectionContent[]} sections In print order, the summary included. None is empty.
 *
 * @typedef {object} SectionContent
 * @property {string} id
 * @property {string} kind 'summary', 'experience', 'education', 'skill', 'language',
 *   'certification', 'project', 'volunteering', 'award', 'publication' or 'custom'.
 * @property {string} title
 * @property {string} text The summary. It is '' in every other section.
 * @property {EntryContent[]} entries
 * @property {{ label: string, entries: EntryContent[] }[]} groups The same entries in groups: skills
 *   by group name, and consecutive roles by employer. Any other entry is alone under its subheading.
 *
 * @typedef {object} EntryContent
 * @property {string} id
 * @property {string} heading Job title, degree, or the name of a skill, project or award.
 * @property {string} subheading Employer, school, issuer, or the role in a project.
 * @property {string} place
 * @property {string} dates "Mar 2022 – Present"
 * @property {string} level
 * @property {string} grade With its label: "GPA: 3.9".
 * @property {?{ text: string, url: ?string }} link
 * @property {string} description A paragraph above the bullets.
 * @property {string[]} bullets The highlights that are shown.
 * @property {string[]} bulletIds The highlight id of each of `bullets`.
 */

const EMPLOYER_SECTION_KINDS = ['experience', 'volunteering'];
const LABELLED_GRADE_PATTERN = /\D:|\b(?:c?gpa|grade|note|nota|voto|mention)\b/i;
const GPA_PATTERN = /^[0-4]\.\d+(?:\s*\/\s*4(?:\.\d+)?)?$/;

/** A printed link is not clickable, so the URL is always shown. A label that it repeats is omitted. */
function formatLink({ label, url }) {
  const address = shortenWebsite(url);
  if (!address) return label.trim();
  const isLabelUseful = !address.toLowerCase().includes(label.trim().toLowerCase());
  return isLabelUseful ? `${label.trim()}: ${address}` : address;
}

function getContactDetails({ email, phone, location, website, links }, hasLinks) {
  const createDetail = (text, getUrl, value) => ({ text, url: hasLinks ? getUrl(value) : null });
  return [
    createDetail(email.trim(), getEmailUrl, email),
    createDetail(phone.trim(), getPhoneUrl, phone),
    { text: location.trim(), url: null },
    createDetail(shortenWebsite(website), getWebsiteUrl, website),
    ...links.map((link) => createDetail(formatLink(link), getWebsiteUrl, link.url)),
  ].filter(({ text }) => text);
}

function formatGrade(grade, languageCode) {
  if (!grade || LABELLED_GRADE_PATTERN.test(grade)) return grade;
  const isGpa = languageCode === 'en' && GPA_PATTERN.test(grade);
  return `${isGpa ? 'GPA' : LANGUAGES[languageCode].grade}: ${grade}`;
}

function getEntryContent(entry, languageCode) {
  const highlights = getHighlights(entry)
    .filter(({ hidden }) => !hidden)
    .flatMap(({ id, text }) => normalizeBullets([text]).map((line) => ({ id, text: line })));
  const isEducation = entry.section === 'education';
  const linkText = shortenWebsite(entry.url);
  return {
    id: entry.id,
    heading: entry.heading.trim(),
    subheading: entry.subheading.trim(),
    place: entry.place.trim(),
    dates: formatEntryDates(entry, languageCode),
    level: isEducation ? '' : entry.level.trim(),
    grade: isEducation ? formatGrade(entry.level.trim(), languageCode) : '',
    link: linkText ? { text: linkText, url: getWebsiteUrl(entry.url) } : null,
    description: entry.description.trim(),
    bullets: highlights.map(({ text }) => text),
    bulletIds: highlights.map(({ id }) => id),
  };
}

const hasText = ({ id, link, ...values }) =>
  Boolean(link) || Object.values(values).some((value) => value.length > 0);

const listEntryContents = (entries, languageCode) =>
  entries.map((entry) => getEntryContent(entry, languageCode)).filter(hasText);

/** A level that all skills of a named group share is printed once, in the group's label. */
function getSkillGroup({ name, entries }, languageCode) {
  const skills = listEntryContents(entries, languageCode);
  const level = skills[0]?.level;
  const isLevelShared = name && level && skills.every((skill) => skill.level === level);
  if (!isLevelShared) return { label: name, entries: skills };
  return { label: `${name} (${level})`, entries: skills.map((skill) => ({ ...skill, level: '' })) };
}

function groupEntries(kind, entries, languageCode) {
  if (kind === 'skill') {
    return groupSkills(entries)
      .map((group) => getSkillGroup(group, languageCode))
      .filter((group) => group.entries.length > 0);
  }
  const groups = [];
  for (const entry of listEntryContents(entries, languageCode)) {
    const label = entry.subheading;
    const lastGroup = groups.at(-1);
    const isSameEmployer = label && lastGroup && foldText(lastGroup.label) === foldText(label);
    const isFurtherRole = isSameEmployer && entry.heading && lastGroup.entries[0].heading;
    if (isFurtherRole && EMPLOYER_SECTION_KINDS.includes(kind)) lastGroup.entries.push(entry);
    else groups.push({ label, entries: [entry] });
  }
  return groups;
}

/**
 * Returns the printable content: no hidden entry or highlight, blank value or empty section.
 * Links do not affect the layout, and omitting them spares loading the phone and domain data.
 * @returns {ResumeContent}
 */
export function getResumeContent(resume, entries, { hasContactLinks = true } = {}) {
  const visibleEntries = entries.filter((entry) => !entry.hidden);
  const { languageCode, direction } = getResumeLocale(resume, visibleEntries);
  const sections = getSections(resume, entries).map((section) => {
    const kind = getSectionKind(section.id);
    const groups = groupEntries(kind, getSectionEntries(visibleEntries, section.id), languageCode);
    return {
      id: section.id,
      kind,
      title: getSectionTitle(section, languageCode),
      text: kind === 'summary' ? resume.summary.trim() : '',
      entries: groups.flatMap((group) => group.entries),
      groups,
    };
  });
  return {
    languageCode,
    direction,
    name: resume.personal.name.trim(),
    headline: resume.personal.headline.trim(),
    contactTitle: LANGUAGES[languageCode].headings.contact,
    contactDetails: getContactDetails(resume.personal, hasContactLinks),
    sections: sections.filter((section) => section.text || section.entries.length > 0),
  };
}
