const MAX_QUOTED_LENGTH = 4;

const EXPLANATIONS = {
  misread: 'Some characters were hard to read. Compare them with the card.',
  ambiguous: 'Deckle isn’t sure that this is the NOUN.',
  invalid: 'This doesn’t look like a valid NOUN.',
  missing: 'The card may have one that Deckle missed.',
  unreadableScript: 'Type it now or later. The card image is kept.',
  multipleCards: 'The photo seems to show more than one person. Adjust the crop.',
  notACard: 'This doesn’t look like a business card.',
  cutOff: 'The crop may have cut this off.',
  otherPerson: 'The other side names somebody else. It may belong to another card.',
  qrCharset: 'This is from the QR code, and some letters may be wrong.',
  qrDiffers: 'The card’s QR code says something else.',
};

/** Returns the sentence that names the few characters in which two readings differ, or null. */
function describeDifference(value, alternative) {
  const [first, second] = [[...value], [...alternative]];
  const maxSharedLength = Math.min(first.length, second.length);
  let start = 0;
  while (start < maxSharedLength && first[start] === second[start]) start += 1;
  let end = 0;
  while (start + end < maxSharedLength && first.at(-1 - end) === second.at(-1 - end)) end += 1;
  const parts = [first, second].map((text) => text.slice(start, text.length - end).join(''));
  const isQuotable = parts.every((part) => part.trim() && part.length <= MAX_QUOTED_LENGTH);
  return isQuotable ? `“${parts[0]}” could also be “${parts[1]}”.` : null;
}

/** Says in the user's words why the SideValue of the field called `noun` is flagged. */
export function describeFlag({ reason, value, alternatives: [alternative] }, noun) {
  const difference = reason === 'misread' && alternative && describeDifference(value, alternative);
  const explanation = EXPLANATIONS[reason] ?? 'Compare this with the card.';
  return difference || explanation.replace('NOUN', noun);
}
