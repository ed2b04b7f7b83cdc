const MAX_QUOTED_LENGTH = 40;

/** Returns `text` in quotation marks, shortened to fit in a message. */
export const quoteText = (text) =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/** Returns the name by which the user knows `record`, or '' if it has none. */
export function getRecordName(record) {
  const name =
    record?.fullName ||
    record?.company ||
    record?.name ||
    record?.title ||
    record?.heading ||
    record?.subject;
  return typeof name === 'string' ? name : '';
}

/** Returns the quoted name of `record`, or '' if it has none. */
export function getRecordLabel(record) {
  const name = getRecordName(record);
  return name && quoteText(name);
}
