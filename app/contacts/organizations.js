import { splitFoldedWords } from '../utils/text';
import {
  FINAL_LEGAL_FORMS,
  INITIAL_LEGAL_FORMS,
  LEGAL_FORM_PARTS,
  LEGAL_FORMS,
  PROVIDER_STEMS,
  SHARED_MAILBOXES,
  UNSPACED_LEGAL_FORM_PATTERN,
} from './vocabulary/organizations';

const TERM_WORD_COUNTS = [3, 2, 1];
const MAX_COMPANY_WORD_COUNT = 30;
const UNSPACED_LEGAL_FORMS_PATTERN = new RegExp(UNSPACED_LEGAL_FORM_PATTERN, 'g');
const LEADING_FORMS = new Set([...LEGAL_FORMS, ...LEGAL_FORM_PARTS, ...INITIAL_LEGAL_FORMS]);
const TRAILING_FORMS = new Set([...LEGAL_FORMS, ...LEGAL_FORM_PARTS, ...FINAL_LEGAL_FORMS]);

/** Returns `words` without their leading and trailing legal forms. At least one word remains. */
function trimLegalForms(words) {
  for (const count of TERM_WORD_COUNTS) {
    if (count >= words.length) continue;
    if (TRAILING_FORMS.has(words.slice(-count).join('_'))) {
      return trimLegalForms(words.slice(0, -count));
    }
    if (LEADING_FORMS.has(words.slice(0, count).join('_'))) {
      return trimLegalForms(words.slice(count));
    }
  }
  return words;
}

/** Returns `company` without its legal form, case, accents and punctuation, for comparison. */
export function getCompanyKey(company) {
  const words = splitFoldedWords(company.replace(UNSPACED_LEGAL_FORMS_PATTERN, ' '));
  return (words.length > MAX_COMPANY_WORD_COUNT ? words : trimLegalForms(words)).join('');
}

/** True for info@, sales.uk@ and other mailboxes that a whole office prints on its cards. */
export function isSharedMailbox(email) {
  return SHARED_MAILBOXES.has(/^[a-z]*/.exec(email.toLowerCase())[0]);
}

/** True if `domain`, such as gmail.com or yahoo.co.uk, names no employer. */
export function isWebmailDomain(domain) {
  return PROVIDER_STEMS.has(domain.toLowerCase().split('.')[0]);
}
