/**
 * @typedef {object} Line One line of recognized text.
 * @property {string} text May hold the private-use characters that stand for icons.
 * @property {{ x: number, y: number, width: number, height: number }} box
 * @property {number} [confidence] The mean probability of the characters.
 * @property {number} [minConfidence] The lowest probability of a character.
 * @property {Character[]} [characters] One for each code point of `text`.
 * @property {boolean} [isUnreadable] Whether the line is in a script that cannot be read.
 */

/**
 * @typedef {object} Character
 * @property {string} text
 * @property {number} probability
 * @property {{ text: string, probability: number }[]} alternatives The other plausible readings.
 */

/**
 * @typedef {object} FieldEvidence
 * @property {number[]} lineIndexes The lines that hold the value, or that probably hold it.
 * @property {string[]} alternatives Other likely values, the most likely first.
 * @property {'misread' | 'ambiguous' | 'invalid' | 'missing' | 'unreadableScript'
 *   | 'multipleCards' | 'notACard'} [reason] Why the field is flagged.
 */

/**
 * @typedef {object} LineValue One value of a line, without its label or icon.
 * @property {string} text
 * @property {'text' | 'phone' | 'fax' | 'email' | 'website' | 'social'} kind
 * @property {string | null} path The form path of the field that uses the value.
 */

/**
 * @typedef {object} Classification
 * @property {object} fields The person fields of a contact, with `notes` and `rawText`.
 * @property {string[]} flaggedFields The form paths to check, such as 'company' and 'phones.0'.
 *   The path of a list, such as 'phones', means that a value is probably missing from it.
 * @property {boolean} isReady Whether all fields are probably right.
 * @property {Object<string, FieldEvidence>} fieldEvidence By form path.
 * @property {LineValue[][]} lineValues For each line, its values from left to right.
 */
