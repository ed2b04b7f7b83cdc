import { getAngle, getBoundingBox, getDistance, getSize, rotatePoints } from '../geometry';

// Fractions of the line height.
const MAX_MISALIGNMENT = 0.25;
const MAX_GAP = 0.3;
const MAX_OVERLAP = 1;
const MAX_CORNER_DISTANCE = 2.5;

/** Returns true if `right` continues the line of `left` after at most a word space. */
function isContinuation(left, right) {
  // Rules out nearly all pairs before the costly rotation.
  if (getDistance(left[1], right[0]) > MAX_CORNER_DISTANCE * getDistance(left[1], left[2]))
    return false;
  const [first, second] = [left, right].map((corners) =>
    getBoundingBox(rotatePoints(corners, -getAngle(left))),
  );
  const height = Math.max(getSize(left).height, getSize(right).height);
  const gap = second.x - (first.x + first.width);
  return (
    gap < MAX_GAP * height &&
    gap > -MAX_OVERLAP * height &&
    Math.abs(second.y - first.y) < MAX_MISALIGNMENT * height &&
    Math.abs(second.y + second.height - (first.y + first.height)) < MAX_MISALIGNMENT * height
  );
}

/** Joins boxes that the detector broke at a word space. */
export function joinLineBoxes(boxes) {
  const joinedBoxes = [];
  for (const box of [...boxes].sort((first, second) => first[0][0] - second[0][0])) {
    const index = joinedBoxes.findIndex((left) => isContinuation(left, box));
    if (index === -1) joinedBoxes.push(box);
    else joinedBoxes[index] = [joinedBoxes[index][0], box[1], box[2], joinedBoxes[index][3]];
  }
  return joinedBoxes;
}
