import { collapseWhitespace } from '../../../utils/text';
import { createPrintedListSplitter, splitList } from '../../skills';
import { countWords } from './classifyText';
import { joinWrappedText } from './splitLines';

const LEVEL_SOURCE = String.raw`(?:native|fluent|intermediate|basic|beginner|advanced|expert|proficient|conversational|elementary|professional|bilingual|limited|mother tongue|muttersprache|fließend|courant|nativo|[abc][12])\b.*`;
export const LEVEL_PATTERN = new RegExp(`^${LEVEL_SOURCE}$`, 'i');
const LANGUAGE_LEVEL_PATTERN = new RegExp(`^(.+?)(?:: | [–—-] | (?=${LEVEL_SOURCE}))(.+)$`, 'i');
const PARENTHESES_PATTERN = /^(.+?) \((.+)\)$/;
const GROUP_PATTERN = /^((?:[^:()]|\([^()]*\)){1,100}):(?: (.*))?$/;
const SEPARATOR_PATTERN = /[,;]/;
const MAX_SKILL_WORD_COUNT = 8;
// A shorter line of a comma-separated list was not wrapped, unless it ends in a comma.
const MIN_WRAPPED_LENGTH = 60;

/** Returns the text of each list in `lines`, with its wrapped lines joined. */
function joinWrappedLists(lines) {
  const lists = [];
  lines.forEach((line, index) => {
    const text = line.cells.join(', ');
    const previousText = lines[index - 1]?.text ?? '';
    const isLabelOfNextLine =
      line.isAfterBlankLine && !text.includes(',') && lines[index + 1]?.text.includes(',');
    const isUnfinished =
      /[,;]$|\([^)]*$/.test(previousText) ||
      /^[(&]|^\p{Ll}.*:$/u.test(text) ||
      (SEPARATOR_PATTERN.test(previousText) &&
        ((previousText.length >= MIN_WRAPPED_LENGTH && !isLabelOfNextLine) ||
          /^\p{Ll}/u.test(text)));
    const startsGroup = GROUP_PATTERN.test(text) && !/^[(&\p{Ll}].*:$/u.test(text);
    if (index > 0 && isUnfinished && !line.isMarked && !startsGroup) {
      lists.push(joinWrappedText(lists.pop(), text));
    } else lists.push(text);
  });
  return lists.map(collapseWhitespace);
}

/** Returns [name, level]. Among skills, "Excel (Expert)" has a level and "Cloud (AWS)" has none. */
export function splitLevel(text, sectionKind) {
  const [, name, level] = PARENTHESES_PATTERN.exec(text) ?? [];
  const isLevel = sectionKind !== 'skill' || LEVEL_PATTERN.test(level) || /^master$/i.test(level);
  return name && isLevel ? [name, level] : [text, ''];
}

const splitSkillLevel = (text) => splitLevel(text, 'skill');

/** Returns [{ label, lists }]. A label on a line of its own covers the lists below it. */
function splitSkillGroups(lines) {
  const groups = [{ label: '', lists: [] }];
  joinWrappedLists(lines).forEach((list, index, lists) => {
    const [, label, inlineList] = GROUP_PATTERN.exec(list) ?? [];
    const nextList = lists[index + 1] ?? '';
    const isAboveList =
      !lines[0].isMarked && !nextList.includes(':') && splitList(nextList).length > 1;
    if (inlineList) groups.push({ label, lists: [inlineList] }, { label: '', lists: [] });
    else if (label || (isAboveList && splitList(list).length === 1))
      groups.push({ label: label ?? list, lists: [] });
    else groups.at(-1).lists.push(list);
  });
  return groups;
}

const isTooLongForSkill = (name) => countWords(name.replace(/ \(.*\)$/, '')) > MAX_SKILL_WORD_COUNT;

/** Other resumes mix commas and semicolons freely. */
const selectSplitter = (lines, isOwnText) =>
  isOwnText ? createPrintedListSplitter(joinWrappedLists(lines)) : splitList;

/** Returns { entries, unassignedLines }. A sentence is no skill, so it stays unassigned. */
export function parseSkills(lines, sectionKind, { isOwnText }) {
  const splitItems = selectSplitter(lines, isOwnText);
  const isSentence = (list) => !isOwnText && splitItems(list).some(isTooLongForSkill);
  const entries = [];
  const unassignedLines = [];
  for (const { label, lists } of splitSkillGroups(lines)) {
    const [group, groupLevel] = splitSkillLevel(label);
    const names = lists.filter((list) => !isSentence(list)).flatMap(splitItems);
    if (label && names.length === 0) unassignedLines.push(label);
    unassignedLines.push(...lists.filter(isSentence));
    names.map(splitSkillLevel).forEach(([heading, level], index) => {
      const isLevel =
        index > 0 &&
        !level &&
        names.length === lists.length &&
        countWords(heading) === 1 &&
        LEVEL_PATTERN.test(heading);
      if (isLevel && !entries.at(-1).level) entries.at(-1).level = heading;
      else entries.push({ heading, group, level: level || groupLevel });
    });
  }
  return { entries, unassignedLines };
}

/** Returns the entries of "English (Native), French – B2", or of a column of names and levels. */
export function parseLanguages(lines, sectionKind, { isOwnText }) {
  const entries = [];
  for (const text of joinWrappedLists(lines).flatMap(selectSplitter(lines, isOwnText))) {
    const entryWithoutLevel = entries.find(({ level }) => !level);
    if (entryWithoutLevel && LEVEL_PATTERN.test(text)) entryWithoutLevel.level = text;
    else if (/^\p{Ll}/u.test(text) && entries.at(-1)?.level && !/\p{Lu}|\(/u.test(text)) {
      entries.at(-1).level += ` ${text}`;
    } else {
      const [, heading = text, level = ''] =
        PARENTHESES_PATTERN.exec(text) ?? LANGUAGE_LEVEL_PATTERN.exec(text) ?? [];
      entries.push({ heading, level });
    }
  }
  return { entries, unassignedLines: [] };
}
