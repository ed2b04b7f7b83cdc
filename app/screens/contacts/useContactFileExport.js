import { EXPORT_FORMATS, getExportFormat } from '../../contacts/exporting/exportFormats';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useFileExport } from '../../modals/useFileExport';
import { useProgressDialog } from '../../modals/useProgressDialog';
import { getToday } from '../../utils/dates';
import { createFileName } from '../../utils/fileNames';
import { describeContacts } from './describeContacts';
import ExportDialog from './ExportDialog';

const MAX_COUNT_WITHOUT_SPINNER = 500;

/** Returns a function that asks for a format and exports the contacts as one file. */
export function useContactFileExport() {
  const { showDialog } = useOverlays();
  const { exportContent } = useFileExport();
  const { runWithSpinner } = useProgressDialog();
  const tags = useAppStore((state) => state.tags);
  const lastFormatId = useAppStore((state) => state.settings.exportFormatId);
  const updateSettings = useAppStore((state) => state.updateSettings);

  return async (contacts) => {
    const description = describeContacts(contacts);
    const formatId = await showDialog(ExportDialog, {
      title: `Export ${description}`,
      initialFormatId: (getExportFormat(lastFormatId) ?? EXPORT_FORMATS[0]).id,
    });
    if (!formatId) return false;
    // The export does not depend on the choice being remembered.
    await Promise.allSettled([updateSettings({ exportFormatId: formatId })]);
    const { extension, mimeType, buildContent } = getExportFormat(formatId);
    const stem = contacts.length === 1 ? description : `Contacts-${getToday()}`;
    const buildFileContent = () => buildContent(contacts, tags);
    const content = await (contacts.length > MAX_COUNT_WITHOUT_SPINNER
      ? runWithSpinner(`Preparing ${description}…`, buildFileContent)
      : buildFileContent());
    const { status } = await exportContent({
      fileName: createFileName(stem, extension),
      mimeType,
      ...(typeof content === 'string' ? { text: content } : { bytes: content }),
    });
    return status !== 'cancelled';
  };
}
