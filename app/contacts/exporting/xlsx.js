import escapeHtml from 'escape-html';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { sumBy } from '../../utils/numbers';
import { replaceLoneSurrogates } from '../../utils/text';
import { forEachInSlices, mapInSlices } from '../../utils/timeSlices';

const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const SHEET_NAMESPACE = `xmlns="${SCHEMAS_URL}/spreadsheetml/2006/main"`;
const SHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_MIME_TYPE = `${SHEET_TYPE}.sheet`;

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
// Excel refuses a longer cell.
const MAX_CELL_LENGTH = 32_767;
const CELL_PART_PATTERN = /[^]{1,16000}/gu;
const CHUNK_LENGTH = 32_000;
const DEFLATE_METHOD = 8;
const MAX_BLOCK_BYTE_COUNT = 0xffff;
const COLUMN_WIDTH = 22;
// Indexes into cellXfs. Both have the number format 49, which is text.
const TEXT_STYLE = 1;
const HEADER_STYLE = 2;
const PLAIN_TEXT_PATTERN = /^[A-Za-z\d .,:/@+-]*$/;
// XML cannot hold these characters, so the format writes them as _x000B_.
const UNWRITABLE_PATTERN =
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4})/g;

const formatRelationships = (targetsByType) =>
  `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${Object.entries(targetsByType)
    .map(
      ([type, target]) =>
        `<Relationship Id="${type}" Type="${RELATIONSHIPS_URL}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const formatOverride = (path, type) =>
  `<Override PartName="/xl/${path}.xml" ContentType="${SHEET_TYPE}.${type}+xml"/>`;

const FIXED_PARTS = {
  '[Content_Types].xml': [
    `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    formatOverride('workbook', 'sheet.main'),
    formatOverride('worksheets/sheet1', 'worksheet'),
    formatOverride('styles', 'styles'),
    formatOverride('sharedStrings', 'sharedStrings'),
    '</Types>',
  ],
  '_rels/.rels': [formatRelationships({ officeDocument: 'xl/workbook.xml' })],
  'xl/_rels/workbook.xml.rels': [
    formatRelationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
  ],
  'xl/workbook.xml': [
    `<workbook ${SHEET_NAMESPACE} xmlns:r="${RELATIONSHIPS_URL}"><bookViews><workbookView/></bookViews>`,
    '<sheets><sheet name="Contacts" sheetId="1" r:id="worksheet"/></sheets></workbook>',
  ],
  'xl/styles.xml': [
    `<styleSheet ${SHEET_NAMESPACE}><fonts count="2">`,
    '<font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>',
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders count="1"><border/></borders><cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>',
    '<cellXfs count="3"><xf numFmtId="0" xfId="0"/><xf numFmtId="49" xfId="0" applyNumberFormat="1"/>',
    '<xf numFmtId="49" fontId="1" xfId="0" applyNumberFormat="1" applyFont="1"/></cellXfs>',
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
  ],
};

function escapeText(text) {
  if (PLAIN_TEXT_PATTERN.test(text)) return text;
  const writableText = replaceLoneSurrogates(text).replace(
    UNWRITABLE_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return escapeHtml(writableText).replace(/\r/g, '&#13;');
}

const formatSharedString = (text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`;

/** Returns "A" for 0 and "AA" for 26. */
const getColumnName = (index) =>
  (index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** Text that is too long for its cell continues in cells after the last column. */
function splitLongCells(cells) {
  if (cells.every(({ length }) => length <= MAX_CELL_LENGTH)) return cells;
  const parts = cells.map((text) =>
    text.length > MAX_CELL_LENGTH ? text.match(CELL_PART_PATTERN) : [text],
  );
  return [...parts.map(([first]) => first), ...parts.flatMap((cellParts) => cellParts.slice(1))];
}

/**
 * A ZIP entry in uncompressed DEFLATE blocks (RFC 1951, 3.2.4). Without a JIT, compression would
 * triple the time of the export, and some readers refuse a streamed entry without a method.
 */
class StoredBlockEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  process(bytes, isLastChunk) {
    for (let start = 0; start === 0 || start < bytes.length; start += MAX_BLOCK_BYTE_COUNT) {
      const block = bytes.subarray(start, start + MAX_BLOCK_BYTE_COUNT);
      const isLast = isLastChunk && start + block.length === bytes.length;
      const [low, high] = [block.length & 0xff, block.length >> 8];
      this.ondata(null, Uint8Array.of(isLast ? 1 : 0, low, high, ~low, ~high), false);
      this.ondata(null, block, isLast);
    }
  }
}

/** Resolves to a ZIP file. `parts` maps each path to the fragments of its XML text. */
async function zipParts(parts, yieldIfDue) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, fragments] of Object.entries(parts)) {
    const entry = new StoredBlockEntry(path);
    zip.add(entry);
    let pendingText = XML_DECLARATION;
    const addFragment = (fragment) => {
      pendingText += fragment;
      if (pendingText.length < CHUNK_LENGTH) return;
      entry.push(strToU8(pendingText));
      pendingText = '';
    };
    await forEachInSlices(fragments, addFragment, yieldIfDue);
    entry.push(strToU8(pendingText), true);
  }
  zip.end();
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Resolves to the bytes of a workbook in which every cell is text.
 * @param {import('./generalLayout').Layout} layout
 */
export async function buildXlsx(records, { columns, getCells }, yieldIfDue) {
  const stringIndexes = new Map();
  const columnNames = [];
  function formatRow(cells, rowNumber, style) {
    const formatCell = (text, index) => {
      if (text === '') return '';
      const stringIndex = stringIndexes.get(text) ?? stringIndexes.size;
      if (stringIndex === stringIndexes.size) stringIndexes.set(text, stringIndex);
      columnNames[index] ??= getColumnName(index);
      return `<c r="${columnNames[index]}${rowNumber}" s="${style}" t="s"><v>${stringIndex}</v></c>`;
    };
    return `<row r="${rowNumber}">${splitLongCells(cells).map(formatCell).join('')}</row>`;
  }
  const headerRow = formatRow(
    columns.map(({ header }) => header),
    1,
    HEADER_STYLE,
  );
  const formatRecord = (record, index) => formatRow(getCells(record), index + 2, TEXT_STYLE);
  const rows = await mapInSlices(records, formatRecord, yieldIfDue);
  const strings = await mapInSlices([...stringIndexes.keys()], formatSharedString, yieldIfDue);
  const sheet = [
    `<worksheet ${SHEET_NAMESPACE}><dimension ref="A1:${columnNames.at(-1)}${records.length + 1}"/>`,
    '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>',
    `<cols><col min="1" max="${columnNames.length}" width="${COLUMN_WIDTH}" style="${TEXT_STYLE}" customWidth="1"/></cols>`,
    `<sheetData>${headerRow}`,
    ...rows,
    '</sheetData></worksheet>',
  ];
  return zipParts(
    {
      ...FIXED_PARTS,
      'xl/worksheets/sheet1.xml': sheet,
      'xl/sharedStrings.xml': [`<sst ${SHEET_NAMESPACE}>`, ...strings, '</sst>'],
    },
    yieldIfDue,
  );
}
