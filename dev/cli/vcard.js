import { buildQrPayload } from '../../app/contacts/qrPayload';
import { readBackupFile } from './readBackupFile';

/** Prints the QR payload of the backup's profile. A notice goes to standard error. */
export async function runCommand([backupPath]) {
  const { profile } = await readBackupFile(backupPath);
  if (!profile) throw new Error(`The backup "${backupPath}" has no profile.`);
  const { status, text, notice } = buildQrPayload(profile);
  if (status !== 'ready') throw new Error(notice);
  if (notice) console.error(notice);
  process.stdout.write(text);
}
