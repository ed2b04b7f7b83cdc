import seedrandom from 'seedrandom';

export function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  const getNumber = (minimum, maximum) => minimum + getFraction() * (maximum - minimum);
  return {
    getNumber,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    getItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
