import { sumBy } from '../app/utils/numbers';

/** Returns sampling functions over `getFraction`, a generator of numbers from 0 up to 1. */
export const createRandomSampler = (getFraction) => {
  const getNumber = (min, max) => min + (max - min) * getFraction();
  const getInteger = (min, max) => Math.floor(getNumber(min, max + 1));
  return {
    getNumber,
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    /** Picks the value of one `[weight, value]` entry. */
    pickWeighted: (entries) => {
      const totalWeight = sumBy(entries, ([weight]) => weight);
      let remainder = getNumber(0, totalWeight);
      return entries.find(([weight]) => (remainder -= weight) < 0)[1];
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, order: getFraction() }))
        .sort((first, second) => first.order - second.order)
        .map(({ item }) => item),
  };
};
