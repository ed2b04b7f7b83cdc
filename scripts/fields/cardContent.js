import { romanize } from '../../app/scanning/fields/vocabulary/words';
import { ICONS } from '../../app/scanning/ocr/icons';
import { addPrefix, concatenateRows, createRows, createWriter, writeField } from './cardWriter';

const SEPARATORS = [' | ', ' • ', ' ', ', ', ' / ', ' - '];

const toLetters = (text) => romanize(text).replace(/[^a-z\d]/g, '');

function writePerson(writer, isShop, isFreelancer) {
  const { random, expandRule, sampleRows, isCjk } = writer;
  const nameScale =
    random.pickItem([1, 1.15, 1.3, 1.4, 1.5, 1.8, 2.1, 2.4]) * (isCjk || isFreelancer ? 1.3 : 1);
  let name = writeField(writer, 'name', 'name', nameScale, 0.25);
  if (!isCjk && !writer.translation && random.getBoolean(0.13))
    name = addPrefix(expandRule('honorific'), name);
  else if (!isCjk && random.getBoolean(0.03)) name = addPrefix(expandRule('ownerLabel'), name);
  if (!isCjk && !writer.translation && random.getBoolean(0.08)) {
    name = concatenateRows(
      name,
      random.pickItem([', ', ' ']),
      createRows(expandRule('credentials'), ''),
    );
  }
  const degrees = sampleRows(0.06, () => createRows(expandRule('credentials'), 'other', 0.9));
  const titleScale = random.getNumber(0.85, 1.15);
  let title = sampleRows(isShop ? 0.45 : 0.88, () =>
    writeField(writer, 'jobTitle', 'title', titleScale, 0.15),
  );
  if (title.length > 0 && random.getBoolean(0.04)) {
    title = concatenateRows(
      title,
      random.pickItem([', ', ' ']),
      createRows(expandRule('registration'), 'other'),
    );
  } else if (title.length === 1 && random.getBoolean(0.06)) {
    title = [...title, ...createRows(expandRule('jobTitle'), 'title:second', titleScale)];
  }
  const isJoined = random.getBoolean(0.12);
  // An area on the title's line is part of the title.
  const departmentRule =
    isJoined || isCjk || random.getBoolean(0.7) ? 'department' : 'departmentOrArea';
  const department = sampleRows(isShop ? 0 : isCjk ? 0.55 : 0.22, () =>
    writeField(writer, departmentRule, 'department', titleScale, 0.05),
  );
  const joiner = random.getBoolean(0.25) ? ' ' : expandRule('titleJoiner');
  const arrangements = [
    [isCjk ? 2 : 14, () => [...name, ...degrees, ...title, ...department]],
    [isCjk ? 6 : 1, () => [...department, ...title, ...name, ...degrees]],
    [isCjk ? 3 : 0, () => [...concatenateRows(department, joiner, title), ...name]],
    [isJoined ? 100 : 0, () => [...name, ...concatenateRows(title, joiner, department)]],
    [isCjk ? 3 : 2, () => [...concatenateRows(name, joiner, title), ...department]],
    [
      isCjk ? 3 : 0.8,
      () => [
        ...department,
        ...concatenateRows(title, isCjk ? ' ' : random.pickItem([': ', ' ', ' - ']), name),
      ],
    ],
    [isCjk ? 1.5 : 0, () => concatenateRows(name, '', title)],
    [
      isCjk ? 0 : 0.4,
      () =>
        concatenateRows(
          concatenateRows(name, ' (', title),
          '',
          createRows(title.length > 0 ? ')' : '', ''),
        ),
    ],
  ];
  return random.pickWeighted(arrangements)();
}

function createLinks(writer, hasPerson, companyText) {
  const { random, expandRule, expandLatin, isCjk } = writer;
  const expandRomanized = isCjk || writer.translation ? expandLatin : expandRule;
  const [given, surname, brand] = ['given', 'surname', 'brand'].map((name) =>
    toLetters(expandRomanized(name)),
  );
  const words = companyText.split(/[ /]+/).map(toLetters).filter(Boolean);
  const stem = random.pickWeighted([
    [4, companyText && toLetters(companyText).includes(brand) ? brand : words[0]],
    [3, words.slice(0, 2).join('')],
    [0.5, words.slice(0, 2).join('-')],
    [0.7, words.join('').slice(0, 24)],
    [1, words.length > 2 ? words.map((word) => word[0]).join('') : brand.slice(0, 4)],
    [1.3, expandRule('invented')],
  ]);
  const fallbackStem = random.pickItem([given + surname, given + surname, brand]);
  const domain = `${stem?.length > 1 ? stem : fallbackStem}.${expandRule('suffix')}`;
  const localPart = random.pickWeighted([
    [hasPerson ? 3 : 0, `${given}.${surname}`],
    [hasPerson ? 2 : 0, given[0] + surname],
    [hasPerson ? 2 : 0.2, given],
    [hasPerson ? 1 : 0, random.pickItem([surname, given + surname, given[0] + surname[0]])],
    [2, expandRule('mailbox')],
    [0.7, expandRule('invented')],
  ]);
  const webmailName = hasPerson && random.getBoolean(0.7) ? localPart : domain.split('.')[0];
  return {
    email: random.getBoolean(0.2)
      ? `${webmailName}@${expandRule('webmail')}`
      : `${localPart}@${domain}`,
    website: random.pickItem(['www.', 'www.', 'www.', '']) + domain,
  };
}

function writeContacts(writer, links) {
  const { random, expandRule, sampleRows } = writer;
  const style = random.pickItem(['label', 'label', 'none', 'icon']);
  const writeRows = (kind, value) => {
    const rows = createRows(value, kind);
    if (style === 'icon') return addPrefix(ICONS[kind] ?? ICONS.web, rows);
    const isLabelled = kind === 'fax' || (style === 'label' && random.getBoolean(0.8));
    const labelRule = kind === 'phone' && random.getBoolean(0.1) ? 'unknownLabel' : `${kind}Label`;
    return isLabelled ? addPrefix(expandRule(labelRule), rows) : rows;
  };
  return [
    ...sampleRows(0.85, () => writeRows('phone', expandRule('phone'))),
    ...sampleRows(0.3, () => writeRows('fax', expandRule('phone'))),
    ...sampleRows(0.4, () => writeRows('mobile', expandRule('mobile'))),
    ...sampleRows(0.75, () => writeRows('email', links.email)),
    ...sampleRows(0.55, () => writeRows('website', links.website)),
  ].reduce(
    (rows, row) =>
      random.getBoolean(0.12)
        ? concatenateRows(rows, random.pickItem(SEPARATORS), [row])
        : [...rows, row],
    [],
  );
}

function writeAddress(writer) {
  const { random, expandRule, sampleRows } = writer;
  const addLabel = (rows, probability, ruleName = 'addressLabel') =>
    random.getBoolean(probability) ? addPrefix(expandRule(ruleName), rows) : rows;
  const rows = addLabel(writeField(writer, 'address', 'address', 1, 0.03), 0.12);
  const secondOffice = sampleRows(writer.isCjk ? 0.25 : 0.1, () =>
    addLabel(
      createRows(expandRule('address'), 'address:other'),
      0.6,
      random.pickItem(['addressLabel', 'secondAddressLabel']),
    ),
  );
  return [...(random.getBoolean(0.08) ? addPrefix(ICONS.other, rows) : rows), ...secondOffice];
}

function writeExtras(writer, isShop) {
  const { random, expandRule, sampleRows } = writer;
  const writeList = (ruleName, maxCount, scale) =>
    Array.from({ length: random.getInteger(1, maxCount) }, () =>
      createRows(writer.applyCase(expandRule(ruleName), 0.15), 'other', scale),
    ).flat();
  return [
    ...sampleRows(isShop ? 0.5 : 0.1, () => writeList('services', 4, random.getNumber(0.8, 1.3))),
    ...sampleRows(isShop ? 0.3 : 0.1, () => writeList('tagline', 2, random.getNumber(0.7, 1.3))),
    ...sampleRows(isShop ? 0.4 : 0.06, () =>
      writeList('foreignPhrase', 3, random.getNumber(0.8, 1.4)),
    ),
    ...sampleRows(isShop ? 0.3 : 0.02, () => writeList('hours', 2, 1)),
    ...sampleRows(0.04, () => createRows(expandRule('secondName'), 'name:other', 1.1)),
    ...sampleRows(isShop ? 0.12 : 0.01, () =>
      writeList('stockedBrand', 3, random.getNumber(0.8, 1.8)),
    ),
  ];
}

/** Returns the rows of the heading, and the company's rows if they stand in another block. */
function writeCompany(writer, isShop) {
  const { random, expandRule, expandLatin, sampleRows, applyCase } = writer;
  const tagline = sampleRows(0.3, () =>
    createRows(applyCase(expandRule('tagline'), 0.2), 'other', random.getNumber(0.7, 1.2)),
  );
  if (!isShop && random.getBoolean(0.05)) return { heading: [], smallPrint: [] };
  if (isShop || random.getBoolean(0.5)) {
    const scale = random.getNumber(isShop ? 1.4 : 1.1, 2.8);
    const rows = writeField(writer, isShop ? 'shop' : 'company', 'company', scale, 0.4);
    if (rows.length > 1 && random.getBoolean()) {
      random.pickItem([rows[0], rows[1], rows[1]]).scale *= random.getNumber(0.4, 0.85);
    }
    if (isShop && rows.length === 1 && random.getBoolean(0.3)) {
      tagline.unshift(...createRows(expandRule('shopDescription'), 'other'));
    }
    const monogram = sampleRows(0.12, () =>
      createRows(expandRule('junk'), 'logo', random.getNumber(1.5, 4)),
    );
    const heading = random.getBoolean(0.05)
      ? concatenateRows(rows, random.pickItem([' | ', ' - ']), tagline)
      : [...rows, ...tagline];
    return { heading: [...monogram, ...heading], smallPrint: [] };
  }
  const smallPrint = writeField(writer, 'company', 'company', random.getNumber(1, 1.25), 0.15);
  if (random.getBoolean(0.06)) smallPrint.push(...createRows(expandRule('companyRemark'), 'other'));
  const text = smallPrint.flatMap(({ parts }) => parts.map((part) => part.text)).join(' ');
  const initials = text.match(/(?<!\p{L})\p{Lu}/gu)?.join('');
  const logoText =
    initials?.length > 2 && random.getBoolean(0.25) ? initials : expandLatin('brand');
  const logo = sampleRows(0.55, () =>
    createRows(
      applyCase(random.getBoolean(0.2) ? text.split(' ').slice(0, 2).join('//') : logoText, 0.5),
      'logo',
      random.getNumber(1.4, 3.2),
    ),
  );
  return { heading: [...logo, ...tagline], smallPrint };
}

/** Returns the blocks of an invented card by name, each a Row[]. */
export function createCardContent(random) {
  const writer = createWriter(random);
  const { expandRule, sampleRows } = writer;
  const isShop = random.getBoolean(0.25);
  const isFreelancer = !isShop && random.getBoolean(0.12);
  const { heading, smallPrint } = isFreelancer
    ? { heading: [], smallPrint: [] }
    : writeCompany(writer, isShop);
  const person = sampleRows(isShop ? 0.4 : 1, () => writePerson(writer, isShop, isFreelancer));
  const companyParts = [...heading, ...smallPrint].flatMap(({ parts }) => parts);
  const companyText = companyParts
    .flatMap(({ text, label }) => (label === 'company' ? text : []))
    .join(' ');
  const blocks = {
    heading,
    person,
    address: sampleRows(0.82, () => writeAddress(writer)),
    contacts: writeContacts(writer, createLinks(writer, person.length > 0, companyText)),
    extras: writeExtras(writer, isShop),
    junk: sampleRows(0.2, () => createRows(expandRule('junk'), 'junk', random.getNumber(0.5, 3))),
  };
  const placeSmallPrint = random.pickWeighted([
    [8, () => blocks.address.unshift(...smallPrint)],
    [7, () => blocks.person.push(...smallPrint)],
    [3, () => blocks.heading.push(...smallPrint)],
    [
      1,
      () =>
        (blocks.address = concatenateRows(
          smallPrint,
          random.pickItem([', ', ' | ', ' · ']),
          blocks.address,
        )),
    ],
    [
      1,
      () =>
        (blocks.person = concatenateRows(
          person,
          random.pickItem([', ', ', ', ' | ', ' at ']),
          smallPrint,
        )),
    ],
  ]);
  placeSmallPrint();
  if (random.getBoolean(0.07)) {
    blocks.address = concatenateRows(
      blocks.address,
      random.pickItem(SEPARATORS),
      blocks.contacts.splice(0, 1),
    );
  }
  const registration = sampleRows(0.13, () =>
    createRows(expandRule('registration'), 'other', 0.95),
  );
  random
    .pickItem([blocks.address, blocks.contacts, blocks.person, blocks.heading])
    .push(...registration);
  return blocks;
}
