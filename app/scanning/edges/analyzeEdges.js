import { fitSize, getElongation, getFullFrameCorners, shiftCorners } from '../geometry';
import { computeEdgeMap } from './edgeMap';
import { findSegments } from './findSegments';
import { createSideLines } from './lineGeometry';
import { createSupportMap } from './lineSupport';

/** Size of the downscaled copy that pixel constants refer to, unless they say otherwise. */
const WORKING_PIXEL_COUNT = 40_000;

/**
 * @typedef {object} EdgeAnalysis The edges of a downscaled copy of an image.
 * @property {{ data: Uint8Array, width: number, height: number }} pixels The copy, in RGBA.
 * @property {object[]} segments Its straight runs of edge pixels.
 * @property {number[]} detailIndices Its pixels of fine detail.
 * @property {object} supportMap For `traceLine`.
 * @property {(corners: number[][]) => number[][]} mapToImage Returns clockwise corners of the copy
 *   in pixels of the image, from the top-left.
 */

/** The top side of clockwise corners is the one that points most nearly to the right. */
function startAtTopLeft(corners) {
  const directions = createSideLines(corners).map((side) => side.directionX);
  return shiftCorners(corners, directions.indexOf(Math.max(...directions)));
}

/** @returns {EdgeAnalysis} */
export function analyzeEdges(image, pixelCount = WORKING_PIXEL_COUNT) {
  const { width, height } = image;
  const elongation = getElongation(image);
  const size = fitSize(image, Math.round(Math.sqrt(pixelCount * elongation)));
  const pixels = image.readPixels({ corners: getFullFrameCorners(image), ...size });
  const edgeMap = computeEdgeMap(pixels);
  const { segments, detailIndices } = findSegments(edgeMap);
  // Lines pass through pixel centers, which are half a pixel from the pixels' origins.
  const mapToImage = (corners) =>
    startAtTopLeft(corners).map(([x, y]) => [
      ((x + 0.5) * width) / size.width,
      ((y + 0.5) * height) / size.height,
    ]);
  const supportMap = createSupportMap(edgeMap, segments);
  return { pixels, segments, detailIndices, supportMap, mapToImage };
}
