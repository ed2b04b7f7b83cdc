import { joinNonEmpty } from '../../utils/text';
import { getAddressParts, getNameParts } from '../person';
import { getSocialLabel, getSocialUrl } from '../socials';
import { formatTimeline } from '../timelineText';
import { createPhoneCellLister } from './phoneCells';

/**
 * A contact as cell texts: the keys of VALUE_TITLES, `fullName`, `address` and `notes`, and the
 * lists `emails`, `tagNames` and `phones` ({ cell, label }).
 * @typedef {object} ExportRecord
 */

/** How the notes name each value for which a format has no column. */
export const VALUE_TITLES = {
  prefix: 'Name prefix',
  givenName: 'First name',
  middleName: 'Middle name',
  familyName: 'Last name',
  suffix: 'Name suffix',
  alternateName: 'Alternate name',
  company: 'Company',
  jobTitle: 'Job title',
  department: 'Department',
  website: 'Website',
  socials: 'Social links',
  street: 'Street',
  city: 'City',
  region: 'Region',
  postalCode: 'Postal code',
  country: 'Country',
  metAt: 'Met at',
  metOn: 'Date met',
  followUpNote: 'Next step',
  followUpOn: 'Follow-up date',
  tags: 'Tags',
  timeline: 'Timeline',
};

const formatSocial = (social) =>
  getSocialUrl(social) ?? `${getSocialLabel(social.network)}: ${social.handle}`;

const quoteTagName = (name) => (/[",;]|:::/.test(name) ? `"${name.replace(/"/g, '""')}"` : name);

/** Returns the text of a cell that lists `tagNames`. A name that holds a separator is quoted. */
export const joinTagNames = (tagNames, separator) => tagNames.map(quoteTagName).join(separator);

/** Returns a function that turns a contact into an ExportRecord. */
export function createRecordBuilder(tags) {
  const namesById = new Map(tags.map(({ id, name }) => [id, name]));
  const listPhoneCells = createPhoneCellLister();

  return function buildExportRecord(contact) {
    const name = getNameParts(contact);
    const address = getAddressParts(contact);
    const { phones, remarks } = listPhoneCells(contact, address);
    const tagNames = contact.tagIds.map((id) => namesById.get(id)).filter(Boolean);
    return {
      fullName: contact.fullName,
      prefix: name.prefix,
      // CRMs require a last name, so a single name goes there.
      givenName: name.familyName && name.givenName,
      middleName: name.middleName,
      familyName: name.familyName || name.givenName,
      suffix: name.suffix,
      alternateName: contact.alternateName,
      company: contact.company,
      jobTitle: contact.jobTitle,
      department: contact.department,
      emails: contact.emails,
      phones,
      website: contact.website,
      socials: contact.socials.map(formatSocial).join('\n'),
      address: contact.address,
      street: address.street,
      city: address.city,
      region: address.region,
      postalCode: address.postalCode,
      country: address.country,
      metAt: contact.metAt,
      metOn: contact.metOn ?? '',
      followUpNote: contact.followUpNote,
      followUpOn: contact.followUpOn ?? '',
      tagNames,
      tags: joinTagNames(tagNames, ', '),
      timeline: formatTimeline(contact.activities),
      notes: joinNonEmpty([contact.notes, ...remarks], '\n'),
    };
  };
}
