import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { decodeText } from '../../utils/decodeText';
import { joinNonEmpty } from '../../utils/text';
import { splitDescription } from '../highlights';
import { assembleResume, MAX_IMPORT_BYTE_COUNT, ResumeImportError } from './importedResume';
import { readDates } from './readDates';

// LinkedIn replaces line breaks with spaces, so a marker inside a line also starts a highlight.
// The lookbehind lets a run of spaces be tried once, which keeps the time linear.
const INLINE_MARKER_PATTERN = /(?<!\s)(?:\s+(?=[•●▪➢➤►✓])|\s{2,}(?=[-–*]\s))/g;

const readDescription = (text = '') => splitDescription(text.replace(INLINE_MARKER_PATTERN, '\n'));

/** Education has the second pair of columns, and so have other tables of older archives. */
const getPeriod = (row) => ({
  startText: row['Started On'] ?? row['Start Date'],
  endText: row['Finished On'] ?? row['End Date'],
  isOpenEnded: true,
});

const readIssuedRow = (row) => ({
  heading: row.Title,
  subheading: row.Issuer,
  url: row.Url,
  dates: { startText: row['Issued On'] },
  ...readDescription(row.Description),
});

/** The archive's tables that become sections, in print order. `table` is a file name's key. */
const SECTION_TABLES = [
  {
    id: 'experience',
    table: 'positions',
    readRow: (row) => ({
      heading: row.Title,
      subheading: row['Company Name'],
      place: row.Location,
      dates: getPeriod(row),
      ...readDescription(row.Description),
    }),
  },
  {
    id: 'project',
    table: 'projects',
    readRow: (row) => ({
      heading: row.Title,
      url: row.Url,
      dates: getPeriod(row),
      ...readDescription(row.Description),
    }),
  },
  {
    id: 'education',
    table: 'education',
    readRow: (row) => ({
      heading: row['Degree Name'],
      subheading: row['School Name'],
      dates: { ...getPeriod(row), isOpenEnded: false },
      ...readDescription(joinNonEmpty([row.Activities, row.Notes], '\n')),
    }),
  },
  { id: 'skill', table: 'skills', readRow: (row) => ({ heading: row.Name }) },
  {
    id: 'language',
    table: 'languages',
    readRow: (row) => ({ heading: row.Name, level: row.Proficiency }),
  },
  {
    id: 'certification',
    table: 'certifications',
    readRow: (row) => ({
      heading: row.Name,
      subheading: row.Authority,
      url: row.Url,
      description: row['License Number'] && `License number: ${row['License Number']}`,
      dates: { ...getPeriod(row), isOpenEnded: false },
    }),
  },
  {
    id: 'volunteering',
    table: 'volunteering',
    readRow: (row) => ({
      heading: row.Role,
      subheading: row['Company Name'],
      dates: getPeriod(row),
      ...readDescription(row.Description),
    }),
  },
  {
    id: 'award',
    table: 'honors',
    readRow: readIssuedRow,
  },
  {
    id: 'publication',
    table: 'publications',
    readRow: (row) => ({
      heading: row.Name,
      subheading: row.Publisher,
      url: row.Url,
      dates: { startText: row['Published On'] },
      ...readDescription(row.Description),
    }),
  },
  {
    id: 'organizations',
    title: 'Organizations',
    table: 'organizations',
    readRow: (row) => ({
      heading: row.Name,
      subheading: row.Position,
      dates: getPeriod(row),
      ...readDescription(row.Description),
    }),
  },
  { id: 'patents', title: 'Patents', table: 'patents', readRow: readIssuedRow },
  {
    id: 'testScores',
    title: 'Test scores',
    table: 'testscores',
    readRow: (row) => ({
      heading: row.Name,
      subheading: row.Score,
      dates: { startText: row['Tested On'] },
      ...readDescription(row.Description),
    }),
  },
  { id: 'courses', title: 'Courses', table: 'courses', readRow: (row) => ({ heading: row.Name }) },
];

const TABLE_NAMES = [
  'profile',
  'emailaddresses',
  'phonenumbers',
  ...SECTION_TABLES.map(({ table }) => table),
];

/** Returns 'emailaddresses' for "Export/Email Addresses.csv". */
function getTableName(path) {
  const stem = /([^/]*)\.csv$/i.exec(path)?.[1] ?? '';
  return stem.replace(/[ _]/g, '').toLowerCase();
}

/** Decompresses only the profile's tables: messages and connections are never read. */
function extractTableFiles(bytes) {
  const seenTableNames = new Set();
  const isNeeded = ({ name, originalSize }) => {
    if (name === 'word/document.xml' || name === 'content.xml') {
      throw new ResumeImportError('Open the document, copy its text, and paste that.', {
        code: 'document',
      });
    }
    const tableName = getTableName(name);
    if (!TABLE_NAMES.includes(tableName) || seenTableNames.has(tableName)) return false;
    if (originalSize > MAX_IMPORT_BYTE_COUNT) {
      throw new ResumeImportError(`In the archive, ${name} is larger than the limit of 1 MB.`);
    }
    seenTableNames.add(tableName);
    return true;
  };
  try {
    return unzipSync(bytes, { filter: isNeeded });
  } catch (cause) {
    if (cause instanceof ResumeImportError) throw cause;
    throw new ResumeImportError('The archive is damaged. Download it from LinkedIn again.', {
      cause,
    });
  }
}

function parseTable(path, bytes) {
  const trimText = (text) => text.trim();
  const { data, errors } = Papa.parse(decodeText(bytes), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: trimText,
    transform: trimText,
  });
  if (errors.some(({ type }) => type === 'Quotes')) {
    throw new ResumeImportError(`In the archive, ${path} has an unmatched quotation mark.`);
  }
  return data;
}

function readPersonalInfo({ profile: [row = {}] = [], emailaddresses = [], phonenumbers = [] }) {
  const email = emailaddresses.find(({ Primary }) => Primary === 'Yes') ?? emailaddresses[0];
  // The column reads "[PORTFOLIO:https://example.com],[BLOG:blog.example.com]".
  const [website = '', ...otherUrls] =
    row.Websites?.match(/(?:https?:\/\/)?[\w-]+(?:\.[\w-]+)+(?:[/?#][^\s,\]]*)?/g) ?? [];
  return {
    name: joinNonEmpty([row['First Name'], row['Last Name']], ' '),
    headline: row.Headline ?? '',
    email: email?.['Email Address'] ?? '',
    phone: phonenumbers.find((phone) => phone.Number)?.Number ?? '',
    location: row['Geo Location'] ?? '',
    website,
    links: otherUrls.map((url) => ({ label: '', url })),
  };
}

function readSection({ id, title, table, readRow }, tables, notices) {
  const entries = (tables[table] ?? []).flatMap((row, index) => {
    const { dates = {}, ...values } = readRow(row);
    const entryName = values.heading || values.subheading;
    if (!entryName) {
      notices.push(`Row ${index + 1} of the ${table} table has no name`);
      return [];
    }
    return {
      ...Object.fromEntries(Object.entries(values).filter(([, value]) => value)),
      ...readDates(dates, (text) => notices.push(`${entryName}: ${text}`)),
    };
  });
  return { id, title, entries };
}

/**
 * Reads the .zip of LinkedIn's "Get a copy of your data". Throws a ResumeImportError for another.
 * @returns {import('./importedResume').ImportedResume}
 */
export function importLinkedInArchive(bytes) {
  const tables = Object.fromEntries(
    Object.entries(extractTableFiles(bytes)).map(([path, tableBytes]) => [
      getTableName(path),
      parseTable(path, tableBytes),
    ]),
  );
  if (!tables.profile && !tables.positions) {
    throw new ResumeImportError(
      'The archive has no LinkedIn profile. On LinkedIn, request the larger data archive.',
    );
  }
  const notices = [];
  const sections = SECTION_TABLES.map((section) => readSection(section, tables, notices));
  const importedResume = assembleResume({
    personal: readPersonalInfo(tables),
    summary: tables.profile?.[0]?.Summary ?? '',
    sections: sections.filter(({ entries }) => entries.length > 0),
  });
  return { ...importedResume, notices };
}
