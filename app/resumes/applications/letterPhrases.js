import { getResumeLocale } from '../languages';

// The subject's label, the greeting, the greeting with a name, and the closing.
const LETTER_PHRASES = {
  en: ['Application:', 'Dear Hiring Manager,', 'Dear {name},', 'Kind regards,'],
  de: [
    'Bewerbung:',
    'Sehr geehrte Damen und Herren,',
    'Guten Tag {name},',
    'Mit freundlichen Grüßen',
  ],
  fr: ['Candidature :', 'Madame, Monsieur,', 'Bonjour {name},', 'Cordialement,'],
  es: ['Candidatura:', 'Estimado equipo de selección:', 'Buenos días, {name}:', 'Atentamente,'],
  pt: ['Candidatura:', 'Prezados senhores,', 'Bom dia, {name},', 'Atenciosamente,'],
  it: ['Candidatura:', 'Spettabile azienda,', 'Gentile {name},', 'Cordiali saluti,'],
  nl: ['Sollicitatie:', 'Geachte heer, mevrouw,', 'Beste {name},', 'Met vriendelijke groet,'],
  pl: ['Aplikacja:', 'Szanowni Państwo,', 'Dzień dobry,', 'Z poważaniem'],
  ar: ['طلب توظيف:', 'تحية طيبة وبعد،', 'تحية طيبة وبعد،', 'مع خالص التحية،'],
  he: ['מועמדות:', 'שלום רב,', 'שלום {name},', 'בברכה,'],
};

/** Returns { subjectLabel, greeting, closing } in the language of `source`. */
export function getLetterPhrases({ resume, entries }, recipientName = '') {
  const [subjectLabel, greeting, namedGreeting, closing] =
    LETTER_PHRASES[getResumeLocale(resume, entries).languageCode];
  return {
    subjectLabel,
    greeting: recipientName ? namedGreeting.replace('{name}', () => recipientName) : greeting,
    closing,
  };
}

// The pattern of a date, and the months as they are written in one.
const DATE_FORMATS = {
  en: [
    '{day} {month} {year}',
    'January February March April May June July August September October November December',
  ],
  de: [
    '{day}. {month} {year}',
    'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  ],
  fr: [
    '{day} {month} {year}',
    'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  ],
  es: [
    '{day} de {month} de {year}',
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  ],
  pt: [
    '{day} de {month} de {year}',
    'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  ],
  it: [
    '{day} {month} {year}',
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  ],
  nl: [
    '{day} {month} {year}',
    'januari februari maart april mei juni juli augustus september oktober november december',
  ],
  pl: [
    '{day} {month} {year}',
    'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  ],
  ar: [
    '{day} {month} {year}',
    'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر',
  ],
  he: [
    '{day} ב{month} {year}',
    'ינואר פברואר מרץ אפריל מאי יוני יולי אוגוסט ספטמבר אוקטובר נובמבר דצמבר',
  ],
};
const US_DATE_PATTERN = '{month} {day}, {year}';

/** Formats a "YYYY-MM-DD" date without Intl, whose locale data differs between phones. */
export function formatLetterDate(calendarDate, { resume, entries }) {
  const { languageCode } = getResumeLocale(resume, entries);
  const [pattern, months] = DATE_FORMATS[languageCode];
  const [year, monthNumber, day] = calendarDate.split('-').map(Number);
  const values = { day, month: months.split(' ')[monthNumber - 1], year };
  const isAmerican = languageCode === 'en' && resume.paperSize === 'letter';
  return (isAmerican ? US_DATE_PATTERN : pattern).replace(/\{(\w+)\}/g, (_, name) => values[name]);
}
