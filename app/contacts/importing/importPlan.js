import { createYielder, forEachInSlices } from '../../utils/timeSlices';
import { createItemReader } from './contactFile';
import { createDuplicateIndex } from './duplicateIndex';

/**
 * @typedef {object} ImportRow
 * @property {import('./importedContact').ImportedContact} values
 * @property {string} location "Row 57" or "Card 3".
 * @property {string} [contactId] The saved contact that this row duplicates.
 * @property {number} [newRowIndex] The row of `newRows` that this row repeats.
 */

/**
 * @typedef {object} ImportPlan
 * @property {ImportRow[]} newRows
 * @property {ImportRow[]} duplicateRows
 * @property {{ location: string, reason: string, sample: string }[]} problems Rows left out.
 * @property {{ location: string, reason: string, sample: string }[]} warnings Invalid values, which went to the notes.
 */

const MAX_NOTES_LENGTH = 100_000;
const MAX_LIST_LENGTH = 100;
const MAX_SAMPLE_LENGTH = 80;

function findProblem({ fullName, company, notes, phones, faxes, emails, socials }) {
  const hasIdentity = fullName || company || emails.length > 0 || phones.length > 0;
  if (!hasIdentity) return 'No name, company, email or phone';
  const hasLongList = [phones, faxes, emails, socials].some(
    ({ length }) => length > MAX_LIST_LENGTH,
  );
  return hasLongList || notes.length > MAX_NOTES_LENGTH ? 'Too much for one contact' : undefined;
}

const getSample = ({ fullName, company, emails, phones, jobTitle, address, notes }) =>
  fullName || company || emails[0] || phones[0] || jobTitle || address || notes;

const createNotice = (location, reason, text) => ({
  location,
  reason,
  sample: text.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' '),
});

/**
 * Reads `file` and compares it with the saved `contacts`. Writes nothing.
 * @param {import('./contactFile').ContactFile} file
 * @returns {Promise<ImportPlan>}
 */
export async function planImport(file, contacts, yieldIfDue = createYielder()) {
  const { items, readItem } = createItemReader(file);
  const plan = { newRows: [], duplicateRows: [], problems: [], warnings: [] };
  const duplicateIndex = createDuplicateIndex();
  await forEachInSlices(
    contacts,
    (contact) => duplicateIndex.add(contact),
    () => yieldIfDue(),
  );

  function planItem(item, index) {
    const { values, warnings, location, problem = findProblem(values) } = readItem(item, index);
    if (problem) {
      plan.problems.push(createNotice(location, problem, getSample(values)));
      return;
    }
    for (const { title, value } of warnings) {
      plan.warnings.push(createNotice(location, `${title} isn’t valid`, value));
    }
    const keys = duplicateIndex.listKeys(values);
    const duplicate = duplicateIndex.find(values, keys);
    if (duplicate) {
      const { id: contactId, newRowIndex } = duplicate;
      plan.duplicateRows.push({
        values,
        location,
        ...(contactId ? { contactId } : { newRowIndex }),
      });
    } else {
      duplicateIndex.add({ ...values, rawText: '', newRowIndex: plan.newRows.length }, keys);
      plan.newRows.push({ values, location });
    }
  }
  await forEachInSlices(items, planItem, yieldIfDue);
  return plan;
}
