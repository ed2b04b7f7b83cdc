const MIN_CONFIDENCE = 0.9;
const MIN_MARGIN = 1;

function isDoubtful({ segments, margin = Infinity, isDoubtful: isDoubtfulChoice }) {
  return (
    isDoubtfulChoice ||
    margin < MIN_MARGIN ||
    segments.some((segment) => segment.isDoubtful || segment.confidence < MIN_CONFIDENCE)
  );
}

/** Returns the form paths, such as 'company' and 'phones.0', of the values to check. */
export function listDoubtfulFields(choices) {
  return Object.entries(choices).flatMap(([fieldName, choice]) => {
    if (!Array.isArray(choice)) return isDoubtful(choice) ? [fieldName] : [];
    return choice.flatMap((item, index) => (isDoubtful(item) ? [`${fieldName}.${index}`] : []));
  });
}
