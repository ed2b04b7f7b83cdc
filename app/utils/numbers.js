/** Returns `value` limited to the range from `min` to `max`. */
export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the larger of two positive numbers divided by the smaller. */
export const getRatio = (first, second) => Math.max(first / second, second / first);

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

export function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)];
}
