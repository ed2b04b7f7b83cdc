const MAX_LENGTH_IN_MESSAGE = 40;

/** Returns `text`, shortened to fit in a message. */
export const shortenText = (text) =>
  text.length > MAX_LENGTH_IN_MESSAGE ? `${text.slice(0, MAX_LENGTH_IN_MESSAGE)}…` : text;

export const quoteText = (text) => `“${shortenText(text)}”`;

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
