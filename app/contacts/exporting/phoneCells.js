import { joinNonEmpty } from '../../utils/text';
import { getPhoneLabelTitle, isKnownPhoneLabel, listPhones } from '../person';
import { formatForDialler } from '../phoneDialling';
import { hasPhoneRemark, parsePhones } from '../phoneNumbers';
import { findCountryCode } from '../postalAddress';
import {
  createCallingCodeAdder,
  createInternationalFormatter,
  createMobileDetector,
} from '../numberingPlans';

const EXTENSION_SEPARATOR = ' ext. ';
const SPACED_NUMBER_PATTERN = /^\+\d[\d ]{5,20}\d$/;

/**
 * Returns `listPhoneCells(person, addressParts)`, which gives { phones, remarks }. Each of `phones` is
 * { cell, label } for a validated number. A spreadsheet cannot calculate such a cell, because an
 * international number has spaces between its digits. All other phone text is in `remarks`.
 */
export function createPhoneCellLister() {
  const formatInternational = createInternationalFormatter();
  const addCallingCode = createCallingCodeAdder();

  function toInternationalCell(cell, countryCode) {
    const [number, extension] = cell.split(EXTENSION_SEPARATOR);
    const international = addCallingCode(number, countryCode);
    return international ? joinNonEmpty([international, extension], EXTENSION_SEPARATOR) : cell;
  }

  function formatCell(text) {
    const spacedCell = SPACED_NUMBER_PATTERN.test(text) && formatInternational(text);
    if (spacedCell) return spacedCell;
    const [phone] = parsePhones(formatForDialler(text));
    if (!phone) return null;
    const { number, extension } = phone;
    const hasExitCode = /^00 ?[1-9]/.test(number);
    const cell = number.includes('+')
      ? formatInternational(number)
      : (hasExitCode && formatInternational(number.slice(2))) || number;
    return cell && extension ? cell + EXTENSION_SEPARATOR + extension : cell;
  }

  return function listPhoneCells(person, addressParts) {
    const phones = [];
    const remarks = [];
    for (const { number: text, label } of listPhones(person)) {
      const cell = formatCell(text);
      const isNational = cell && cell[0] !== '+';
      const countryCode = isNational && findCountryCode(person.address, addressParts);
      if (cell) {
        phones.push({
          cell: countryCode ? toInternationalCell(cell, countryCode) : cell,
          label: isKnownPhoneLabel(label) ? label : '',
        });
      }
      if (!cell || hasPhoneRemark(text, cell))
        remarks.push(`${getPhoneLabelTitle(label)}: ${text}`);
    }
    return { phones, remarks };
  };
}

/**
 * Returns `labelMobile(phone)`, which labels an unlabelled item of `listPhoneCells` if its country
 * reserves that range for mobile phones.
 */
export function createMobileLabeller() {
  const isMobileNumber = createMobileDetector();
  return function labelMobile(phone) {
    const isMobile = !phone.label && phone.cell[0] === '+' && isMobileNumber(phone.cell);
    return isMobile ? { ...phone, label: 'mobile' } : phone;
  };
}
