import seedrandom from 'seedrandom';
import { createRandomSampler } from '../../dev/randomSampler';

export const createRandom = (seed) => createRandomSampler(seedrandom.alea(seed));
