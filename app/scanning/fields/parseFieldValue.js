import { classifyLines } from './classifyLines';

const PARSED_FIELD_NAMES = ['phones', 'emails', 'website'];

/** Returns the value that `text` gives a field, such as a number without its "Tel:" label. */
export function parseFieldValue(fieldName, text) {
  if (!PARSED_FIELD_NAMES.includes(fieldName)) return text;
  const line = { text, box: { x: 0, y: 0, width: text.length, height: 2 } };
  return [classifyLines([line]).fields[fieldName]].flat()[0] || text;
}
