const SIZE_WEIGHT = 0.7;
/** Keeps a few outliers from deciding the score of a sparse card. */
const DETAIL_COUNT_PRIOR = 7;

/** Ranks rated outlines by their shape and size. */
export const getOutlineScore = ({ quality, perimeter }) =>
  quality + SIZE_WEIGHT * Math.log(perimeter);

/** Also counts the detail inside the outline. */
export const getCandidateScore = (candidate) =>
  getOutlineScore(candidate) + Math.log(candidate.insideCount + DETAIL_COUNT_PRIOR);
