// Forms import this module alone, so that they do not load the vocabulary.
export const MAX_POSTING_LENGTH = 20_000;
