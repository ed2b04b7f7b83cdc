import { listCompanyCandidates } from './company';
import { listNameCandidates } from './fullName';
import { listTitleCandidates } from './jobTitle';
import { getHorizontalGap, getVerticalGap, isSameRow } from './layout';

const MAX_CANDIDATE_COUNT = 5;
const MAX_TITLE_GAP_LINES = 2;
const MAX_TITLE_ROW_GAP_LINES = 3;
const MIN_NAME_SCORE_FOR_UNKNOWN_ROLE = 0.75;
const MIN_NAME_SCORE_FOR_AREA = -1;
const TITLE_WITHOUT_NAME_SCORE = -2.6;
// The name may be unreadable, and a shop does not print "Senior Account Manager".
const STANDARD_TITLE_WITHOUT_NAME_SCORE = -2;
// A role word in text far larger than the name belongs to the name of a business.
const MAX_TITLE_SIZE_RATIO = 1.9;
const OVERSIZED_TITLE_SCORE = -2.25;
const EMPTY_CANDIDATE = { value: '', segments: [], score: 0 };
const FIELD_NAMES = ['fullName', 'jobTitle', 'company'];

const overlaps = (first, second) =>
  first.segments.some((segment) => second.segments.includes(segment));

function selectBest(candidates, minScore) {
  const bestCandidates = candidates
    .filter(({ score }) => score > minScore)
    .sort((first, second) => second.score - first.score);
  return [EMPTY_CANDIDATE, ...bestCandidates.slice(0, MAX_CANDIDATE_COUNT)];
}

/** A title is set next to its holder's name, usually directly below it. */
function scoreTitlePosition(name, title, card) {
  if (!title.value) return 0;
  if (!name.value)
    return title.isStandard ? STANDARD_TITLE_WITHOUT_NAME_SCORE : TITLE_WITHOUT_NAME_SCORE;
  const [nameEnd, titleStart] = [name.segments.at(-1), title.segments[0]];
  if (titleStart.size > MAX_TITLE_SIZE_RATIO * nameEnd.size) return OVERSIZED_TITLE_SCORE;
  const isFirstBelow =
    card.neighborsBySegment.get(nameEnd).below === titleStart ||
    card.neighborsBySegment.get(titleStart).above === nameEnd;
  const gapBelow = getVerticalGap(nameEnd, titleStart);
  if (!title.hasRoleWord) {
    const isAreaAbove =
      title.isArea &&
      card.neighborsBySegment.get(name.segments[0]).above === title.segments.at(-1) &&
      getVerticalGap(name.segments[0], title.segments.at(-1)) < 1 &&
      title.segments[0].size < nameEnd.size;
    if (isAreaAbove) return 1.75;
    const isSubtitle = isFirstBelow && gapBelow < 1 && titleStart.size < 1.1 * nameEnd.size;
    const minNameScore = title.isArea ? MIN_NAME_SCORE_FOR_AREA : MIN_NAME_SCORE_FOR_UNKNOWN_ROLE;
    return isSubtitle && name.score > minNameScore ? 2.5 : 0;
  }
  if (isFirstBelow && gapBelow < MAX_TITLE_GAP_LINES) return 3;
  if (isSameRow(nameEnd, titleStart)) {
    return getHorizontalGap(nameEnd, titleStart) < MAX_TITLE_ROW_GAP_LINES ? 2.5 : 0.5;
  }
  const gap = Math.min(gapBelow, getVerticalGap(name.segments[0], title.segments.at(-1)));
  const sharesColumn = getHorizontalGap(nameEnd, titleStart) < 1;
  return sharesColumn ? Math.max(0, 2 - 0.5 * Math.max(0, gap)) : 0;
}

/** A personal domain names no company. */
function scoreCompanyWithName({ stem, score }, { words = [] }) {
  const isPersonalDomain = stem && words.some((word) => word.length > 2 && stem.includes(word));
  return isPersonalDomain ? -score - 1 : 0;
}

/**
 * Chooses the name, title and company together, because they compete for the same lines.
 * Each result has a `margin`: its lead over the best assignment with another value for that field.
 */
export function chooseIdentity(card) {
  const names = selectBest(listNameCandidates(card), -4);
  const allTitles = listTitleCandidates(card);
  const companies = selectBest(listCompanyCandidates(card), 0);
  const assignments = [];
  for (const fullName of names) {
    const titles = allTitles.map((title) => ({
      ...title,
      score: title.score + scoreTitlePosition(fullName, title, card),
    }));
    for (const jobTitle of selectBest(titles, 0)) {
      if (overlaps(fullName, jobTitle)) continue;
      for (const company of companies) {
        if (overlaps(company, fullName) || overlaps(company, jobTitle)) continue;
        const score =
          fullName.score + jobTitle.score + company.score + scoreCompanyWithName(company, fullName);
        assignments.push({ fullName, jobTitle, company, score });
      }
    }
  }
  const [best, ...others] = assignments.sort((first, second) => second.score - first.score);
  const describeField = (fieldName) => {
    const runnerUp = others.find((other) => other[fieldName].value !== best[fieldName].value);
    return [fieldName, { ...best[fieldName], margin: best.score - (runnerUp?.score ?? -Infinity) }];
  };
  return Object.fromEntries(FIELD_NAMES.map(describeField));
}
