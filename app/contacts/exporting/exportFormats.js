import { createYielder, mapInSlices } from '../../utils/timeSlices';
import { buildVCardFile, VCARD_MIME_TYPE } from '../vCard';
import {
  createGoogleLayout,
  createHubSpotLayout,
  createOutlookLayout,
  createSalesforceLayout,
} from './appLayouts';
import { buildCsv } from './csv';
import { createRecordBuilder } from './exportRecord';
import { createGeneralLayout } from './generalLayout';
import { buildXlsx, XLSX_MIME_TYPE } from './xlsx';

// Excel and Outlook read a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

async function buildTable(contacts, tags, createLayout, buildFile) {
  const yieldIfDue = createYielder();
  const records = await mapInSlices(contacts, createRecordBuilder(tags), yieldIfDue);
  return buildFile(records, createLayout(records), yieldIfDue);
}

const defineCsvFormat = (id, label, createLayout, prefix = '') => ({
  id,
  label,
  extension: 'csv',
  mimeType: 'text/csv',
  buildContent: async (contacts, tags) =>
    prefix + (await buildTable(contacts, tags, createLayout, buildCsv)),
});

/** `buildContent(contacts, tags)` resolves to the text or the bytes of the file. */
export const EXPORT_FORMATS = [
  {
    id: 'vcf',
    label: 'An address book',
    extension: 'vcf',
    mimeType: VCARD_MIME_TYPE,
    buildContent: (contacts) => buildVCardFile(contacts),
  },
  {
    id: 'xlsx',
    label: 'Excel',
    extension: 'xlsx',
    mimeType: XLSX_MIME_TYPE,
    buildContent: (contacts, tags) => buildTable(contacts, tags, createGeneralLayout, buildXlsx),
  },
  defineCsvFormat('google', 'Google Contacts', createGoogleLayout),
  defineCsvFormat('outlook', 'Outlook', createOutlookLayout, BYTE_ORDER_MARK),
  defineCsvFormat('hubspot', 'HubSpot', createHubSpotLayout),
  defineCsvFormat('salesforce', 'Salesforce', createSalesforceLayout),
  defineCsvFormat('csv', 'Somewhere else', createGeneralLayout, BYTE_ORDER_MARK),
];

export const getExportFormat = (id) => EXPORT_FORMATS.find((format) => format.id === id);
