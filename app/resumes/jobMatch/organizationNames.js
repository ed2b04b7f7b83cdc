import { getKnownLength } from './knownTerms';
import { joinKeys, tokenizeText } from './tokenize';

// Latin ranges, since each repetition of a Unicode property adds a millisecond to the compilation.
const CAPITALIZED_WORD = String.raw`[A-ZÀ-ÖØ-ÞĆČŁŚŠŹŻŽ][A-Za-zÀ-ÖØ-öø-ɏ\d]{0,30}`;
const NAME = `${CAPITALIZED_WORD}(?: (?:& )?${CAPITALIZED_WORD}){0,3}`;
const EMPLOYER_OR_PLACE_PATTERN = new RegExp(
  [
    String.raw`^(?:At|Join|About|Why|Bei|Chez|Bij) (${NAME})`,
    String.raw`^(${NAME}(?: of ${NAME})?) is (?:currently |now )?(?:an? (?!(?:\w+ ){0,2}(?:plus|must|bonus|requirement|advantage|asset))|one of|the|seeking|looking|hiring|committed)`,
    String.raw`(?:^| )(${NAME})(?:['’]s (?!degree|licen)|,? (?:Inc|Ltd|LLC|GmbH)\b)`,
    String.raw`(?:^As an? [^,]{3,60}|\b(?:role|position|job|career|team|here)) at (${NAME})`,
    String.raw`\b(?:[Ff]eatured (?:in|on|by)|[Tt]rusted by|[Oo]wned by|subsidiary of) (${NAME})`,
    String.raw`\bin (${NAME}, [A-Z]{2})(?:\.|$)`,
    String.raw`\b(?:(?:based|located|offices?|headquartered) in|State of) (${NAME})`,
    String.raw`\b(?:our|its) (${NAME}) (?:office|location|campus|branch)`,
    String.raw`\b(?:Supervisor|Manager|Reports [Tt]o): (${NAME}(?: or ${NAME})?)`,
    String.raw`\b[Rr]eport(?:s|ing) (?:directly )?to (?:the |our )?(${NAME})`,
  ].join('|'),
  'g',
);

const NAME_LIST = String.raw`${NAME}(?:(?:,? (?:and|or|&) |, |/)${NAME}){0,8}`;
const UNIT = '(?:teams?|departments?|divisions?|functions|stakeholders|colleagues)';
const DEPARTMENT_PATTERN = new RegExp(
  [
    String.raw`(?:(?:[Cc]ollaborat|[Pp]artner|[Ll]iais|[Cc]oordinat)\w*(?: \w+ly)?|[Ww]ork\w* \w+ly) (?:with|across) (?:the |our )?(${NAME_LIST})`,
    String.raw`\b${UNIT},? (?:\(|such as |including |like )((?:[\w ]{2,25}, ){0,8}[\w ]{2,40}?)(?=[,.)]| to | on |$)`,
    String.raw`(?:the|our|with|across) (${NAME_LIST}) ${UNIT}\b`,
  ].join('|'),
  'g',
);

/** Returns the [start, end] offsets of the teams and departments that `clause` lists. */
export function findDepartmentRanges(clause) {
  return Array.from(clause.matchAll(DEPARTMENT_PATTERN), (match) => {
    const names = match.slice(1).find(Boolean);
    const start = match.index + match[0].lastIndexOf(names);
    return [start, start + names.length];
  });
}

/** Returns the keys of the employer's name, places and superiors, whole and word by word. */
export function findEmployerKeys(segments) {
  const names = segments
    .filter(({ kind }) => kind !== 'preferred')
    .flatMap(({ text }) => Array.from(text.matchAll(EMPLOYER_OR_PLACE_PATTERN)))
    .flatMap((match) =>
      match
        .slice(1)
        .find(Boolean)
        .split(/, | or /),
    )
    .map(tokenizeText)
    .filter((tokens) => !getKnownLength(tokens, 0));
  return new Set(names.flatMap((tokens) => [joinKeys(tokens), ...tokens.map(({ key }) => key)]));
}
