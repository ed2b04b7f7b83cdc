import { buildCsv, CSV_MIME_TYPE } from '../../contacts/csv';
import { buildVCardFile, VCARD_MIME_TYPE } from '../../contacts/vCard';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import OptionDialog from '../../modals/OptionDialog';
import { useFileExport } from '../../modals/useFileExport';
import { useProgressDialog } from '../../modals/useProgressDialog';
import { getToday } from '../../utils/dates';
import { createFileName } from '../../utils/fileNames';
import { describeContacts } from './describeContacts';

const MAX_COUNT_WITHOUT_SPINNER = 500;
const FORMATS = [
  {
    value: 'vcf',
    label: 'Contact file (.vcf)',
    description: 'For address books. Your notes stay private.',
    icon: 'card-account-details-outline',
    mimeType: VCARD_MIME_TYPE,
    buildText: (contacts) => buildVCardFile(contacts),
  },
  {
    value: 'csv',
    label: 'Spreadsheet (.csv)',
    description: 'For Excel or a CRM. Includes events, tags and notes.',
    icon: 'table-large',
    mimeType: CSV_MIME_TYPE,
    buildText: buildCsv,
  },
];

/** Returns a function that asks for a format and exports the contacts as one file. */
export function useContactFileExport() {
  const { showDialog } = useOverlays();
  const { exportContent } = useFileExport();
  const { runWithSpinner } = useProgressDialog();
  const tags = useAppStore((state) => state.tags);

  return async (contacts) => {
    const description = describeContacts(contacts);
    const extension = await showDialog(OptionDialog, {
      title: `Export ${description}`,
      options: FORMATS,
    });
    if (!extension) return false;
    const { mimeType, buildText } = FORMATS.find((format) => format.value === extension);
    const stem = contacts.length === 1 ? description : `Contacts-${getToday()}`;
    const buildFileText = () => buildText(contacts, tags);
    const text = await (contacts.length > MAX_COUNT_WITHOUT_SPINNER
      ? runWithSpinner(`Preparing ${description}…`, buildFileText)
      : buildFileText());
    const { status } = await exportContent({
      fileName: createFileName(stem, extension),
      text,
      mimeType,
    });
    return status !== 'cancelled';
  };
}
