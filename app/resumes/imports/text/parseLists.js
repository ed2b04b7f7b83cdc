import { collapseWhitespace } from '../../../utils/text';
import { splitList } from '../../skills';
import { countWords } from './classifyText';
import { joinWrappedText } from './splitLines';

const LEVEL_SOURCE = String.raw`(?:native|fluent|intermediate|basic|beginner|advanced|expert|proficient|conversational|elementary|professional|bilingual|limited|mother tongue|muttersprache|fließend|courant|nativo|[abc][12])\b.*`;
const LEVEL_PATTERN = new RegExp(`^${LEVEL_SOURCE}$`, 'i');
const LANGUAGE_LEVEL_PATTERN = new RegExp(`^(.+?)(?:: | [–—-] | (?=${LEVEL_SOURCE}))(.+)$`, 'i');
const PARENTHESES_PATTERN = /^(.+?) \((.+)\)$/;
const GROUP_PATTERN = /^([^:,]{1,50}):(?: (.*))?$/;
const MAX_SKILL_WORD_COUNT = 8;
// A shorter line of a comma-separated list was not wrapped, unless it ends in a comma.
const MIN_WRAPPED_LENGTH = 60;

/** Returns the text of each list in `lines`, with its wrapped lines joined. */
function joinWrappedLists(lines) {
  const lists = [];
  lines.forEach((line, index) => {
    const text = line.cells.join(', ');
    const previousText = lines[index - 1]?.text ?? '';
    const isUnfinished =
      /,$|\([^)]*$/.test(previousText) ||
      /^\(/.test(text) ||
      (previousText.includes(',') &&
        (previousText.length >= MIN_WRAPPED_LENGTH || /^\p{Ll}/u.test(text)));
    if (index > 0 && isUnfinished && !line.isMarked && !GROUP_PATTERN.test(text)) {
      lists.push(joinWrappedText(lists.pop(), text));
    } else lists.push(text);
  });
  return lists.map(collapseWhitespace);
}

/** "Excel (Expert)" has a level, and "Cloud (AWS, Azure)" has none. */
function splitSkillLevel(text) {
  const [, name, level] = PARENTHESES_PATTERN.exec(text) ?? [];
  return name && (LEVEL_PATTERN.test(level) || /^master$/i.test(level))
    ? [name, level]
    : [text, ''];
}

/** Returns { entries, unassignedLines }. A sentence is no skill, so it stays unassigned. */
export function parseSkills(lines) {
  const entries = [];
  const unassignedLines = [];
  const lists = joinWrappedLists(lines);
  let label = '';
  lists.forEach((list, index) => {
    const [, inlineLabel, listText = ''] = GROUP_PATTERN.exec(list) ?? [null, null, list];
    const names = splitList(listText);
    const isLabelLine =
      names.length === 1 &&
      !inlineLabel &&
      /^[^:]*,[^:]*$/.test(lists[index + 1] ?? '') &&
      !lines[0].isMarked;
    if (names.some((name) => countWords(name) > MAX_SKILL_WORD_COUNT)) unassignedLines.push(list);
    else if (inlineLabel && !listText && index === lists.length - 1) unassignedLines.push(list);
    else if (isLabelLine) label = list;
    else if (LEVEL_PATTERN.test(list) && countWords(list) === 1 && entries.at(-1)?.level === '') {
      entries.at(-1).level = list;
    } else {
      label = inlineLabel ?? label;
      const [group, groupLevel] = splitSkillLevel(label);
      for (const [heading, level] of names.map(splitSkillLevel)) {
        entries.push({ heading, group, level: level || groupLevel });
      }
      if (inlineLabel && listText) label = '';
    }
  });
  return { entries, unassignedLines };
}

/** Returns the entries of "English (Native), French – B2", or of a column of names and levels. */
export function parseLanguages(lines) {
  const entries = [];
  for (const text of joinWrappedLists(lines).flatMap(splitList)) {
    const entryWithoutLevel = entries.find(({ level }) => !level);
    if (entryWithoutLevel && LEVEL_PATTERN.test(text)) entryWithoutLevel.level = text;
    else {
      const [, heading = text, level = ''] =
        PARENTHESES_PATTERN.exec(text) ?? LANGUAGE_LEVEL_PATTERN.exec(text) ?? [];
      entries.push({ heading, level });
    }
  }
  return { entries, unassignedLines: [] };
}
