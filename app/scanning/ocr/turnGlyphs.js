import { clamp } from '../../utils/numbers';
import { BYTES_PER_PIXEL, GREEN_OFFSET } from '../pixelFormat';

// In the pixels of a column that was sampled as a line, each glyph's top points left. Glyphs are
// about square and evenly spaced, but some, such as 二 and 三, have gaps as wide as those between them.

/** Of the line's strongest contrast to the paper. */
const MIN_INK_CONTRAST = 0.4;
/** Of the row with the most ink. */
const MIN_ROW_INK_SHARE = 0.05;
/** These are relative to the width of the column's text. */
const MIN_CELL_SIDE = 1.05;
const MAX_CELL_SIDE = 1.25;
const MAX_LETTER_REST = 0.6;
const MAX_DASH_THICKNESS = 0.2;
const MIN_DASH_LENGTH = 0.5;
/** The distance of adjacent cells differs from the pitch by at most this share. */
const MAX_PITCH_ERROR = 0.15;
/** Costs. One stands for a pixel of ink that is cut or left out. */
const OFF_CENTER_COST = 0.6;
const PITCH_CHANGE_COST = 1.5;
const RESTART_COST = 20;

/** Returns the count of ink pixels in each column, the `top` and `size` of the text, and a paper pixel. */
function profileInk({ data, width, height }) {
  const getGreen = (index) => data[index * BYTES_PER_PIXEL + GREEN_OFFSET];
  const topIndexes = Array.from({ length: width }, (_, x) => x);
  const paperIndex = topIndexes.sort((first, second) => getGreen(first) - getGreen(second))[
    width >> 1
  ];
  const contrasts = Uint8Array.from({ length: width * height }, (_, index) =>
    Math.abs(getGreen(index) - getGreen(paperIndex)),
  );
  const minContrast = MIN_INK_CONTRAST * contrasts.reduce((max, value) => Math.max(max, value));
  const columnCounts = Array(width).fill(0);
  const rowCounts = Array(height).fill(0);
  contrasts.forEach((contrast, index) => {
    if (contrast <= minContrast) return;
    columnCounts[index % width] += 1;
    rowCounts[Math.floor(index / width)] += 1;
  });
  const isTextRow = (count) => count >= MIN_ROW_INK_SHARE * Math.max(...rowCounts);
  const top = rowCounts.findIndex(isTextRow);
  return { columnCounts, top, size: rowCounts.findLastIndex(isTextRow) + 1 - top, paperIndex };
}

/** Returns `columnCounts` without the sideways ink, including the rest of a letter at either end. */
function clearSidewaysInk(columnCounts, isSideways, size) {
  const counts = [...columnCounts];
  columnCounts.forEach((count, x) => {
    if (!isSideways(x)) return;
    counts[x] = 0;
    for (const step of [-1, 1].filter((direction) => count > 0 && !isSideways(x + direction))) {
      for (
        let distance = 1;
        distance <= MAX_LETTER_REST * size && columnCounts[x + step * distance];
        distance += 1
      ) {
        counts[x + step * distance] = 0;
      }
    }
  });
  return counts;
}

/** Rates a glyph from `start` to `end`: no ink on the cell's ends, and equal margins. */
function getCellCost(columnCounts, start, end) {
  const counts = columnCounts.slice(Math.max(0, start), end);
  const firstInk = counts.findIndex(Boolean);
  if (firstInk < 0) return Infinity;
  const inkMiddle = Math.max(0, start) + (firstInk + counts.findLastIndex(Boolean) + 1) / 2;
  const cutCount = (columnCounts[start - 1] ?? 0) + (columnCounts[end] ?? 0);
  return cutCount / 2 + 2 * OFF_CENTER_COST * Math.abs(inkMiddle - (start + end) / 2);
}

/** Returns the starts of the cheapest sequence of cells of `side` pixels at about `pitch`. */
function findCells(columnCounts, side, pitch) {
  const inkSums = [0];
  for (const count of columnCounts) inkSums.push(inkSums.at(-1) + count);
  const getInkBefore = (x) => inkSums[clamp(x, 0, columnCounts.length)];
  const cells = [];
  // The cheapest sequence that any later cell can follow, with its cost less the ink before its end.
  let restart = { cost: -RESTART_COST, cell: null };
  for (let start = -(side >> 2); start < columnCounts.length - side / 2; start += 1) {
    const endedCell = cells.at(-side);
    if (endedCell && endedCell.cost - getInkBefore(start) < restart.cost) {
      restart = { cost: endedCell.cost - getInkBefore(start), cell: endedCell };
    }
    let previous = restart.cell;
    let cost = restart.cost + RESTART_COST + getInkBefore(start);
    for (
      let distance = Math.ceil((1 - MAX_PITCH_ERROR) * pitch);
      distance <= (1 + MAX_PITCH_ERROR) * pitch;
      distance += 1
    ) {
      const cell = cells.at(-distance);
      if (!cell) break;
      const skippedInk = Math.max(0, getInkBefore(start) - getInkBefore(cell.start + side));
      const pathCost = cell.cost + skippedInk + PITCH_CHANGE_COST * Math.abs(distance - pitch);
      if (pathCost < cost) [cost, previous] = [pathCost, cell];
    }
    cells.push({ start, previous, cost: cost + getCellCost(columnCounts, start, start + side) });
  }
  const getTotalCost = ({ start, cost }) => cost - getInkBefore(start + side);
  const starts = [];
  let cell = cells.reduce((best, other) =>
    getTotalCost(other) < getTotalCost(best) ? other : best,
  );
  for (; cell; cell = cell.previous) starts.unshift(cell.start);
  return starts;
}

/**
 * Returns the `pixels` of a column with each glyph turned upright. `pitch` is their rough distance, or 0. The columns of pixels for which
 * `isSideways(x)` holds, which show Latin text, stay as they are.
 */
export function turnGlyphs(pixels, { pitch, isSideways }) {
  const { width, height } = pixels;
  const ink = profileInk(pixels);
  ink.columnCounts = clearSidewaysInk(ink.columnCounts, isSideways, ink.size);
  const side = Math.round(clamp(pitch - 1, MIN_CELL_SIDE * ink.size, MAX_CELL_SIDE * ink.size));
  const starts = findCells(ink.columnCounts, side, Math.max(pitch, side));
  const source = new Uint32Array(Uint8Array.from(pixels.data).buffer);
  const target = source.slice();
  const top = Math.round(ink.top + (ink.size - side) / 2);
  const isInside = (x, y) => x >= 0 && x < width && y >= 0 && y < height;
  for (const start of starts) {
    const counts = ink.columnCounts.slice(Math.max(0, start), start + side);
    const isDash =
      Math.max(...counts) <= MAX_DASH_THICKNESS * ink.size &&
      counts.filter(Boolean).length >= MIN_DASH_LENGTH * ink.size;
    if (isDash) continue;
    for (let row = 0; row < side; row += 1) {
      for (let column = 0; column < side; column += 1) {
        if (!isInside(start + column, top + row)) continue;
        const [x, y] = [start + row, top + side - 1 - column];
        target[(top + row) * width + start + column] =
          source[isInside(x, y) ? y * width + x : ink.paperIndex];
      }
    }
  }
  return { data: new Uint8Array(target.buffer), width, height };
}
