import seedrandom from 'seedrandom';
import { createRandomSampler } from '../randomSampler';

export const createRandom = (seed) => createRandomSampler(seedrandom(String(seed)));
