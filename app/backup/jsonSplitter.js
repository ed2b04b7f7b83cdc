import { createNotBackupError, createTooLargeError } from './errors';
import { MAX_ITEM_LENGTH } from './format';

// The containers that are open around an item: the root object and one of its arrays.
const ITEM_DEPTH = 2;
const LIST_KEY_PATTERN = /[{,]\s*"(\w+)"\s*:\s*\[$/;
const MAX_LIST_KEY_LENGTH = 200;

function isEscaped(text, index) {
  let runStart = index;
  while (text[runStart - 1] === '\\') runStart -= 1;
  return (index - runStart) % 2 === 1;
}

function findClosingQuote(text, fromIndex) {
  let index = text.indexOf('"', fromIndex);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createNotBackupError('This one isn’t valid JSON.', { cause: error });
  }
}

/**
 * Parses a JSON object that is too large for one string. An item is an object directly inside one
 * of its arrays. `push(text)` returns {key, item} for each item that `text` completes, where `key`
 * is the array's key if that is a plain word. `finish()` returns the whole object, which holds
 * those same item objects.
 *
 * This only locates brackets. JSON.parse checks all syntax: of each item, and of the skeleton that
 * remains. Strings are skipped with indexOf, because a tokenizer that visits each character is
 * several times slower without a JIT.
 */
export function createJsonSplitter() {
  const structurePattern = /["{}[\]]/g;
  const items = [];
  let skeleton = '';
  let itemText = null;
  let pendingBackslash = '';
  let depth = 0;
  let isInString = false;
  let isInRootArray = false;
  let listKey;
  let hasStarted = false;

  function appendText(text) {
    if (itemText === null) skeleton += text;
    else itemText += text;
    if ((itemText ?? skeleton).length > MAX_ITEM_LENGTH) {
      throw createTooLargeError('This one holds an image or a text above 20 MB.');
    }
  }

  function assertObjectStart(text) {
    const firstCharacter = /\S/.exec(text)?.[0];
    if (firstCharacter && firstCharacter !== '{') {
      throw createNotBackupError('This one isn’t a JSON object.');
    }
    hasStarted = Boolean(firstCharacter);
  }

  function push(chunk) {
    let text = pendingBackslash + chunk;
    if (!hasStarted) assertObjectStart(text);
    // An escape sequence must not span two chunks.
    pendingBackslash = isEscaped(text, text.length) ? '\\' : '';
    if (pendingBackslash) text = text.slice(0, -1);

    const completedItems = [];
    let segmentStart = 0;
    let index = 0;
    for (;;) {
      if (isInString) {
        index = findClosingQuote(text, index) + 1;
        if (index === 0) break;
        isInString = false;
      }
      structurePattern.lastIndex = index;
      if (!structurePattern.test(text)) break;
      index = structurePattern.lastIndex;
      const character = text[index - 1];
      if (character === '"') {
        isInString = true;
      } else if (character === '{' || character === '[') {
        if (depth === ITEM_DEPTH - 1) {
          isInRootArray = character === '[';
          appendText(text.slice(segmentStart, index));
          segmentStart = index;
          listKey = LIST_KEY_PATTERN.exec(skeleton.slice(-MAX_LIST_KEY_LENGTH))?.[1];
        }
        if (depth === ITEM_DEPTH && isInRootArray && character === '{') {
          appendText(`${text.slice(segmentStart, index - 1)}{"index":${items.length}}`);
          segmentStart = index - 1;
          itemText = '';
        }
        depth += 1;
      } else {
        depth -= 1;
        if (depth === ITEM_DEPTH && itemText !== null) {
          appendText(text.slice(segmentStart, index));
          segmentStart = index;
          const item = parseJson(itemText);
          itemText = null;
          items.push(item);
          completedItems.push({ key: listKey, item });
        }
      }
    }
    appendText(text.slice(segmentStart));
    return completedItems;
  }

  function finish() {
    if (!hasStarted) throw createNotBackupError('This one is empty.');
    if (depth > 0) {
      throw createNotBackupError('It is incomplete.', {
        advice: 'Download or copy the file again.',
      });
    }
    const root = parseJson(skeleton + pendingBackslash);
    const isPlaceholder = (value) => value?.constructor === Object;
    for (const list of Object.values(root).filter(Array.isArray)) {
      list.forEach((value, index) => {
        if (isPlaceholder(value)) list[index] = items[value.index];
      });
    }
    return root;
  }

  return { push, finish };
}
