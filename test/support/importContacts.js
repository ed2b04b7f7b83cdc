import { Buffer } from 'node:buffer';
import { openContactFile } from '../../app/contacts/importing/contactFile';
import { planImport } from '../../app/contacts/importing/importPlan';

/** Plans the import of a file whose `content` is text or bytes. */
export const planContent = async (content, contacts = []) =>
  planImport(await openContactFile(new Uint8Array(Buffer.from(content))), contacts);

/** Returns the values of the new contacts in a file that has `lines`. */
export const readLines = async (...lines) =>
  (await planContent(lines.join('\r\n'))).newRows.map(({ values }) => values);
