import ICAL from 'ical.js';

/** Parses one vCard with ical.js, an independent parser. Returns { propertyName: values[] }. */
export function parseVCard(text) {
  const [componentName, properties] = ICAL.parse(text);
  if (componentName !== 'vcard') throw new Error(`Expected exactly one vCard in: ${text}`);
  const valuesByName = {};
  for (const [name, , , value] of properties) (valuesByName[name] ??= []).push(value);
  return valuesByName;
}
