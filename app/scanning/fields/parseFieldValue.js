import { formatValue } from './choice/formatValue';
import { parseLines } from './classifyLines';

const KINDS_BY_FIELD = {
  phones: ['phone', 'fax'],
  faxes: ['fax', 'phone'],
  emails: ['email'],
  website: ['website'],
};

/** Returns the value that `text` gives a field, such as a number without its "Tel:" label. */
export function parseFieldValue(fieldName, text) {
  if (fieldName === 'fullName') return formatValue(fieldName, [text]);
  if (!(fieldName in KINDS_BY_FIELD)) return text;
  const { segments } = parseLines([{ text, box: { x: 0, y: 0, width: text.length, height: 2 } }]);
  const [segment] = KINDS_BY_FIELD[fieldName].flatMap((kind) =>
    segments.filter((item) => item.kind === kind),
  );
  return segment?.value ?? text;
}
