import { sumBy } from '../../../utils/numbers';
import { layOutBlock } from './layOutBlock';

/**
 * What a theme draws for some content. It may have further fields for the theme's own use.
 * @typedef {{ width: number, height: number, blocks: import('./layOutBlock').Block[] }} Arrangement
 */

const COMPACT_SCALES = [1, 0.9, 0.8, 0.7, 0.6];
// At this scale all text has the minimum size.
const LAST_SCALE = 0.3;
// No face holds a longer text at the minimum size.
const MAX_TEXT_LENGTH = 1200;
const OPTIONAL_OMISSIONS = [[], ['website'], ['website', 'logo']];
const ESSENTIAL_FIELD_NAMES = ['jobTitle', 'company', 'email', 'phone', 'name'];

/** Returns the laid out arrangement, or null if it is too high. */
function tryArrangement(arrangement, scale) {
  const blocks = arrangement.blocks.map((block) => layOutBlock(block, arrangement.width, scale));
  const height = sumBy(blocks, (block) => block.gap + block.height);
  return height <= arrangement.height ? { ...arrangement, blocks } : null;
}

/** Wraps first, then reduces the ornament, then the type. Returns null if nothing fits. */
function findLayout(arrange, content, scales) {
  const regularLayout = tryArrangement(arrange(content, false), 1);
  if (regularLayout?.blocks.every(({ isOverflowing }) => !isOverflowing)) return regularLayout;
  const compactArrangement = arrange(content, true);
  for (const scale of scales) {
    const layout = tryArrangement(compactArrangement, scale);
    if (layout) return layout;
  }
  return null;
}

function omitFields(content, fieldNames) {
  const stackedName = fieldNames.includes('name') ? [] : content.stackedName;
  return { ...content, stackedName, ...Object.fromEntries(fieldNames.map((name) => [name, ''])) };
}

/** Yields the lists of fields to omit, from none to all. The longest essential field goes first. */
function* listOmissions(content) {
  const essentialNames = [...ESSENTIAL_FIELD_NAMES].sort(
    (first, second) => content[second].length - content[first].length,
  );
  for (let count = 0; count <= essentialNames.length; count += 1) {
    for (const optionalNames of OPTIONAL_OMISSIONS) {
      const isFinalAttempt = optionalNames === OPTIONAL_OMISSIONS.at(-1);
      yield { fieldNames: [...essentialNames.slice(0, count), ...optionalNames], isFinalAttempt };
    }
  }
}

/**
 * Fits `content`, a result of `getCardContent`, on a face without cutting any text.
 * `arrange(content, isCompact)` returns an Arrangement. The result is that arrangement with its
 * blocks laid out, the `content` that it shows, and the `omittedFieldNames` that did not fit.
 */
export function layOutFace(arrange, content) {
  for (const { fieldNames, isFinalAttempt } of listOmissions(content)) {
    const shownContent = omitFields(content, fieldNames);
    if (Object.values(shownContent).some((value) => value?.length > MAX_TEXT_LENGTH)) continue;
    const scales = isFinalAttempt ? [...COMPACT_SCALES, LAST_SCALE] : COMPACT_SCALES;
    const layout = findLayout(arrange, shownContent, scales);
    if (layout) {
      const omittedFieldNames = fieldNames.filter((name) => content[name]);
      return { ...layout, content: shownContent, omittedFieldNames };
    }
  }
  throw new Error('The arrangement exceeds its height without any content');
}
