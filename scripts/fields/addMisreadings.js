const TEXT_LABEL_PATTERN = /^(?:$|name|title|department|company|logo|address)/;
const ERROR_RATES = [0, 0, 0.004, 0.01, 0.03];
// Logos and display type are misread most.
const LARGE_TEXT_ERROR_RATE = 0.015;
const SEPARATOR_LOSS_PROBABILITY = 0.25;
const CONFUSIONS = new Map(
  ['lI1i', 'ceo', 'O0QD', 'nmr', 'tłf', 'aäs', 'S58', 'uv'].flatMap((group) =>
    [...group].map((character) => [character, [...group, '']]),
  ),
);

/** Returns the design `blocks` with the errors that a recognizer makes in one random photo. */
export function addMisreadings(blocks, random) {
  const errorRate = random.pickItem(ERROR_RATES);
  const losesSeparators = random.getBoolean(SEPARATOR_LOSS_PROBABILITY);
  const misreadText = (text, rate) =>
    [...(losesSeparators ? text.replace(/ [|•·] /g, ' ') : text)]
      .map((character, index) =>
        index > 0 && random.getBoolean(rate)
          ? random.pickItem(CONFUSIONS.get(character) ?? [''])
          : character,
      )
      .join('');
  const misreadRow = ({ marker, parts }) => ({
    marker,
    parts: parts.map(({ text, label }) => {
      const rate = errorRate + (marker === '# ' ? LARGE_TEXT_ERROR_RATE : 0);
      return { text: TEXT_LABEL_PATTERN.test(label) ? misreadText(text, rate) : text, label };
    }),
  });
  return blocks.map((block) => ({ ...block, rows: block.rows.map(misreadRow) }));
}
