import ICAL from 'ical.js';

// ical.js reads vCard 3.0 text by the rules of 4.0 and leaves "\;" in unstructured values, although
// RFC 2426 requires that escape. Its iCalendar text type has exactly the RFC 2426 escapes.
ICAL.design.vcard3.value.text = ICAL.design.icalendar.value.text;

function groupValuesByName([, properties]) {
  const valuesByName = {};
  for (const [name, , , value] of properties) (valuesByName[name] ??= []).push(value);
  return valuesByName;
}

/** Parses one vCard with ical.js, an independent parser. Returns { propertyName: values[] }. */
export function parseVCard(text) {
  const component = ICAL.parse(text);
  if (component[0] !== 'vcard') throw new Error(`Expected exactly one vCard in: ${text}`);
  return groupValuesByName(component);
}

/** Parses a file of two or more vCards. */
export const parseVCardFile = (text) => ICAL.parse(text).map(groupValuesByName);
