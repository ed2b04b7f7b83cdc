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
 * @property {number} risk The probability that the value is wrong, or missing if it is empty.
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

/**
 * @typedef {object} Segment A line, or the part of a line that holds one value. It is immutable.
 * @property {'text' | 'phone' | 'fax' | 'email' | 'website' | 'social'} kind
 * @property {string} text
 * @property {{ probability: number, alternativeWord?: string }[]} readings For each code unit of
 *   `text`, the probability that it is right and the next most likely reading of its word.
 * @property {Line['box']} box
 * @property {number} size The estimated height of the text.
 * @property {number} confidence The lowest `confidence` of its lines.
 * @property {number[]} lineIndexes
 * @property {boolean} isUnreadable
 * @property {string | { network: string, handle: string }} [value] Absent for 'text'.
 * @property {string} [label] The type of a phone number; 'untyped' or absent if it is unknown.
 * @property {boolean} [isGuess] Whether the parser had to assume something about the value.
 * @property {boolean} [isBare] Whether a website has no label, scheme or "www".
 * @property {string} [prefix] The type of the label or icon that was removed from a 'text'.
 * @property {number} [splitRisk] The probability that its line is split into fields wrongly.
 */

/** @typedef {Object<string, number | boolean>} Features The inputs of a network, by name. */

/**
 * @typedef {object} Candidate A possible value of the name, title, department, company or address.
 * @property {Segment[]} segments Empty if the card does not print the field.
 * @property {string} value
 * @property {number} probability
 */
