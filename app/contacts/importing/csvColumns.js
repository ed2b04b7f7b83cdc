import { splitFoldedWords } from '../../utils/text';
import { SOCIAL_NETWORKS } from '../socials';
import { getPhoneField } from './importedContact';

/**
 * @typedef {object} CsvColumn
 * @property {string} header
 * @property {string} field A key of FIELD_TITLES.
 * @property {boolean} isRecognized False if `header` named no field.
 * @property {string} sample The column's first value, or an empty string if it has none.
 * @property {number} [labelIndex] The column that labels this one, as "Phone 1 - Label" does.
 * @property {{ id: string, label: string }} addressGroup
 * @property {'dayFirst' | 'monthFirst'} [dateOrder] The user's choice for dates such as 03/04/2026.
 */

/** The fields that a column can fill, in the order of the user's menu. */
export const FIELD_TITLES = {
  other: 'Add to notes',
  skip: 'Leave out',
  fullName: 'Full name',
  givenName: 'Given name',
  middleName: 'Middle name',
  familyName: 'Family name',
  prefix: 'Name prefix',
  suffix: 'Name suffix',
  alternateName: 'Other name',
  company: 'Company',
  jobTitle: 'Job title',
  department: 'Department',
  email: 'Email',
  mobile: 'Mobile',
  work: 'Work phone',
  home: 'Home phone',
  phone: 'Phone',
  fax: 'Fax',
  website: 'Website',
  social: 'Social link',
  address: 'Address',
  street: 'Street',
  city: 'City',
  region: 'Region',
  postalCode: 'Postal code',
  country: 'Country',
  metAt: 'Met at',
  metOn: 'Date met',
  followUpNote: 'Next step',
  followUpOn: 'Next step date',
  tag: 'Tags',
  timeline: 'Timeline',
  notes: 'Notes',
  label: 'Label',
};

const OWNER =
  '(?:contact|primary|secondary|alternate|additional|other|work|business|office|company|home|personal|private|mailing)?';
const ADDRESS = `${OWNER}(?:address)?`;
const NETWORK = [...SOCIAL_NETWORKS.map(({ id }) => id).filter((id) => id !== 'other'), 'twitter'];

// Each pattern is matched against a whole folded header, without digits or separators.
const HEADER_PATTERNS = Object.entries({
  fullName:
    '(?:full|contact|display|contactfull)?name|contact|person|naam|nomcomplet|nombrecompleto|氏名|名前|姓名|이름|성명',
  givenName: '(?:first|given|fore|f)name|first|vorname|prenom|nombre|voornaam|名',
  middleName: '(?:middle|additional)name|weiterevornamen',
  familyName: '(?:last|family|sur|l)name|last|nachname|nom(?:defamille)?|apellidos?|achternaam|姓',
  prefix: '(?:name)?prefix|salutation|honorific|anrede',
  suffix: '(?:name)?suffix',
  alternateName: '(?:alternate|nick)name',
  company:
    '(?:company|organi[sz]ation|account|business)(?:name)?|org|employer|firma|societe|entreprise|empresa|bedrijf|会社名?|公司(?:名称|名稱)?|회사명?',
  jobTitle:
    '(?:job|organi[sz]ation)?title|position|role|designation|fonction|poste|cargo|functie|役職|职位|職位|職稱|직책|직함',
  department: '(?:organi[sz]ation)?department|dept|abteilung|部署名?|部门|部門|부서',
  email: `${OWNER}e?mails?(?:address(?:es)?|adresse|value|id|work|home|other)?|courriel|correo(?:electronico)?|メール(?:アドレス)?|(?:电子)?邮箱|電子郵件|이메일`,
  phone: `(?:${OWNER}|main|companymain|direct|car|radio|assistants|mobile|cell)(?:(?:tele)?phones?|tel|telefono?|mobile|cell(?:ular)?|(?:tele)?fax|pager)(?:numbers?|no|nummer|value|work|home|mobile|cell|office|other|geschaftlich|privat)?|mobil(?:telefon)?|handy|portable|movil|tel(?:会社|部門|直通)|(?:携帯)?電話(?:番号)?|电话|手机|手機|传真|傳真|전화(?:번호)?|휴대폰|팩스`,
  website: `${OWNER}(?:web(?:site|page|seite)?|homepage|url|siteweb)(?:url|value|address)?|网址|網址|網站`,
  social: `(?:social(?:media)?|${NETWORK.join('|')})(?:links?|url|profiles?(?:url)?|handle|username)?`,
  address: `${OWNER}(?:full|postal)?address(?:formatted)?|adresse|direccion|adres|住所|地址|주소`,
  street: `${ADDRESS}(?:street(?:address)?|line|pobox|extendedaddress)|strasse|rue|calle`,
  city: `${ADDRESS}(?:city|town)|ort|stadt|ville|ciudad`,
  region: `${ADDRESS}(?:state(?:region|province)?|region|province|county)|bundesland`,
  postalCode: `${ADDRESS}(?:(?:zip)?post(?:al)?code|zip(?:code)?)|plz|postleitzahl|codepostal|郵便番号|邮编|우편번호`,
  country: `${ADDRESS}country(?:region)?|land|pays|pais`,
  metAt: 'event(?:name)?|metat|wheremet|wherewemet',
  metOn:
    'date(?:met|added|created|scanned)?|met(?:on)?|connectedon|(?:created?|scan(?:ned)?|added|exchange)(?:on|at|date|time)?|名刺交換日',
  followUpOn: 'followup(?:date|on)?|nextstepdate',
  followUpNote: 'nextstep',
  tag: 'tags?|labels|categor(?:y|ies)|kategorien|groups?|groupmembership',
  timeline: 'timeline',
  notes:
    '(?:contact)?(?:notes?|description)|notebody|comments?|memo|remarks?|notizen|notas|メモ|備考|备注|備註|메모',
  // Outlook derives these from other columns.
  skip: 'emaildisplayname|initials',
}).map(([field, source]) => [field, new RegExp(`^(?:${source.normalize('NFKD')})$`)]);

const MAX_HEADER_LENGTH = 80;
const LABEL_KEY_PATTERN = /^(.+)(?:label|type)$/;

// CamCard continues "Mobile1" and "Mobile2" with "Mobile(Others)".
const getHeaderKey = (header) =>
  splitFoldedWords(header.replace(/\(others\)$/i, ''))
    .join('')
    .replace(/\d/g, '');
const getHeaderNumber = (header) => /\d+/.exec(header)?.[0] ?? '';

/** Returns the field that `header` names, or undefined. */
export function recognizeHeader(header) {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const key = getHeaderKey(header);
  const field = HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  return field === 'phone' ? getPhoneField(key) : field;
}

/**
 * "Home Street" and "Home City" are one address, and so are Google's "Address 2 - …" columns. With
 * `hasNumberedCities`, "Street2" belongs to "City2" and is no second line of "Street1".
 */
function getAddressGroup(header, hasNumberedCities) {
  const label = /home|other|business|work/i.exec(header)?.[0].toLowerCase() ?? '';
  if (!label && hasNumberedCities) return { id: getHeaderNumber(header) || '1', label };
  return { id: label || (/^\s*address\W*(\d+)\W*(?!line)[a-z]/i.exec(header)?.[1] ?? ''), label };
}

/** Links "Phone 2 - Label" to "Phone 2 - Value", and "Phone Label 2" to "Phone 2". */
function linkLabelColumns(columns) {
  const keys = columns.map(({ header }) => getHeaderKey(header));
  keys.forEach((key, labelIndex) => {
    const stem = LABEL_KEY_PATTERN.exec(key)?.[1];
    if (!/^(?:phone|email|address|website|event|relation|customfield|im)$/.test(stem)) return;
    const number = getHeaderNumber(columns[labelIndex].header);
    const labelledColumns = columns.filter(
      ({ header }, index) =>
        index !== labelIndex &&
        keys[index].startsWith(stem) &&
        getHeaderNumber(header) === number &&
        // Without a number, "Event Type" is a value of its own.
        (number !== '' || stem === 'phone' || stem === 'email'),
    );
    for (const column of labelledColumns) column.labelIndex = labelIndex;
    if (labelledColumns.length === 0) return;
    Object.assign(columns[labelIndex], { field: 'label', isRecognized: true });
  });
}

/** Some headers mean something else beside certain others. */
function resolveField(header, field, keys) {
  const key = getHeaderKey(header);
  const hasField = (name) => keys.some((other) => other !== key && recognizeHeader(other) === name);
  if (key === 'title' && !getHeaderNumber(header) && hasField('jobTitle')) return 'prefix';
  if (key === 'name' && hasField('givenName') && !hasField('familyName')) return 'familyName';
  if (
    (key === 'nom' || key === 'nombre') &&
    !hasField(key === 'nom' ? 'givenName' : 'familyName')
  ) {
    return 'fullName';
  }
  return field;
}

/** @returns {CsvColumn[]} The inferred mapping of a table whose data is `rows`. */
export function inferColumns(headers, rows) {
  const keys = headers.map(getHeaderKey);
  const hasNumberedCities = headers.some((header) => /^city ?2$/i.test(header));
  const columns = headers.map((header, index) => {
    const field = resolveField(header, recognizeHeader(header), keys);
    return {
      header: header || `Column ${index + 1}`,
      field: field ?? 'other',
      isRecognized: field !== undefined,
      sample: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
      addressGroup: getAddressGroup(header, hasNumberedCities),
    };
  });
  linkLabelColumns(columns);
  return columns;
}
