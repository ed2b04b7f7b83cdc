import escapeHtml from 'escape-html';

// Control characters other than white space print as boxes.
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;
const HYPHENATED_PATTERN = /[\p{L}\p{N}]-[\p{L}\p{N}]/u;

class SafeHtml {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof SafeHtml) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (!value) return '';
  return escapeHtml(String(value).normalize('NFC').replace(CONTROL_CHARACTER_PATTERN, ' '));
}

/**
 * Template tag for HTML. Every value is escaped unless it is a SafeHtml.
 * Arrays are concatenated and falsy values are omitted.
 */
export function renderHtml(strings, ...values) {
  return new SafeHtml(
    strings.reduce((source, string, index) => source + serializeValue(values[index - 1]) + string),
  );
}

/**
 * Gives each hyphenated word of a string its own box. Text extraction drops a hyphen at the end of
 * a line, which would turn "on-call" into "oncall". Returns any other `content` unchanged.
 */
export function preventHyphenBreaks(content) {
  if (typeof content !== 'string' || !HYPHENATED_PATTERN.test(content)) return content;
  return content
    .split(/(\s+)/)
    .map((word) =>
      HYPHENATED_PATTERN.test(word) ? renderHtml`<span class="word">${word}</span>` : word,
    );
}

/** Returns the non-empty `values` with `separator` between them, or '' when there are none. */
export function joinHtml(values, separator) {
  const presentValues = values.filter(Boolean).map(preventHyphenBreaks);
  if (presentValues.length === 0) return '';
  return renderHtml`${presentValues.map((value, index) => [index > 0 && separator, value])}`;
}

/** Returns `content` inside an element, or '' when it is empty. `fontSize` is optional, in pixels. */
export function renderElement(tagName, className, content, fontSize) {
  if (!content || content.length === 0) return '';
  const style = fontSize && renderHtml` style="font-size:${fontSize}px"`;
  return renderHtml`<${tagName} class="${className}"${style}>${preventHyphenBreaks(content)}</${tagName}>`;
}
