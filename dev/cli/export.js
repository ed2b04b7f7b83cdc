import { EXPORT_FORMATS, getExportFormat } from '../../app/contacts/exporting/exportFormats';
import { readBackupFile } from './readBackupFile';

/** Prints all contacts of a backup in one of EXPORT_FORMATS. */
export async function runCommand([formatId, backupPath]) {
  const format = getExportFormat(formatId);
  if (!format || !backupPath) {
    throw new Error(`Usage: export ${EXPORT_FORMATS.map(({ id }) => id).join('|')} BACKUP_JSON`);
  }
  const { contacts, tags } = await readBackupFile(backupPath);
  process.stdout.write(await format.buildContent(contacts, tags));
}
