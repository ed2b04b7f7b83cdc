const HEADING_KEYS = `summary experience education skill language certification project volunteering
award publication contact`.split(/\s+/);

function defineLanguage({ headings, months, ...words }) {
  const titles = headings.split('|');
  return {
    direction: 'ltr',
    ...words,
    headings: Object.fromEntries(HEADING_KEYS.map((key, index) => [key, titles[index]])),
    months: months.split(' '),
  };
}

/** The words that a template prints, by language code. `label` is the language's own name. */
export const LANGUAGES = {
  en: defineLanguage({
    label: 'English',
    headings:
      'Summary|Experience|Education|Skills|Languages|Certifications|Projects|Volunteering|Awards|Publications|Contact',
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    present: 'Present',
    expires: 'Expires',
    grade: 'Grade',
    resume: 'Resume',
  }),
  de: defineLanguage({
    label: 'Deutsch',
    headings:
      'Profil|Berufserfahrung|Ausbildung|Kenntnisse|Sprachen|Zertifikate|Projekte|Ehrenamt|Auszeichnungen|Publikationen|Kontakt',
    months: 'Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.',
    present: 'heute',
    expires: 'Gültig bis',
    grade: 'Note',
    resume: 'Lebenslauf',
  }),
  fr: defineLanguage({
    label: 'Français',
    headings:
      'Profil|Expérience professionnelle|Formation|Compétences|Langues|Certifications|Projets|Bénévolat|Distinctions|Publications|Contact',
    months: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    present: 'aujourd’hui',
    expires: 'Expire en',
    grade: 'Résultat',
    resume: 'CV',
  }),
  es: defineLanguage({
    label: 'Español',
    headings:
      'Perfil|Experiencia|Formación|Habilidades|Idiomas|Certificaciones|Proyectos|Voluntariado|Premios|Publicaciones|Contacto',
    months: 'ene. feb. mar. abr. may. jun. jul. ago. sept. oct. nov. dic.',
    present: 'actualidad',
    expires: 'Vence en',
    grade: 'Nota',
    resume: 'Currículum',
  }),
  pt: defineLanguage({
    label: 'Português',
    headings:
      'Resumo|Experiência|Formação|Competências|Idiomas|Certificações|Projetos|Voluntariado|Prêmios|Publicações|Contato',
    months: 'jan. fev. mar. abr. mai. jun. jul. ago. set. out. nov. dez.',
    present: 'presente',
    expires: 'Válido até',
    grade: 'Nota',
    resume: 'Currículo',
  }),
  it: defineLanguage({
    label: 'Italiano',
    headings:
      'Profilo|Esperienza|Istruzione|Competenze|Lingue|Certificazioni|Progetti|Volontariato|Premi|Pubblicazioni|Contatti',
    months: 'gen feb mar apr mag giu lug ago set ott nov dic',
    present: 'oggi',
    expires: 'Scadenza',
    grade: 'Voto',
    resume: 'Curriculum',
  }),
  nl: defineLanguage({
    label: 'Nederlands',
    headings:
      'Profiel|Werkervaring|Opleiding|Vaardigheden|Talen|Certificaten|Projecten|Vrijwilligerswerk|Prijzen|Publicaties|Contact',
    months: 'jan. feb. mrt. apr. mei jun. jul. aug. sep. okt. nov. dec.',
    present: 'heden',
    expires: 'Geldig tot',
    grade: 'Cijfer',
    resume: 'Cv',
  }),
  pl: defineLanguage({
    label: 'Polski',
    headings:
      'Podsumowanie|Doświadczenie|Wykształcenie|Umiejętności|Języki|Certyfikaty|Projekty|Wolontariat|Nagrody|Publikacje|Kontakt',
    months: 'sty lut mar kwi maj cze lip sie wrz paź lis gru',
    present: 'obecnie',
    expires: 'Ważny do',
    grade: 'Ocena',
    resume: 'CV',
  }),
  ar: defineLanguage({
    label: 'العربية',
    direction: 'rtl',
    headings:
      'الملخص|الخبرة|التعليم|المهارات|اللغات|الشهادات|المشاريع|العمل التطوعي|الجوائز|المنشورات|التواصل',
    months: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر',
    present: 'الآن',
    expires: 'تنتهي في',
    grade: 'التقدير',
    resume: 'السيرة الذاتية',
  }),
  he: defineLanguage({
    label: 'עברית',
    direction: 'rtl',
    headings:
      'תקציר|ניסיון תעסוקתי|השכלה|כישורים|שפות|הסמכות|פרויקטים|התנדבות|פרסים|פרסומים|פרטי קשר',
    months: 'ינואר פברואר מרץ אפריל מאי יוני יולי אוגוסט ספטמבר אוקטובר נובמבר דצמבר',
    present: 'היום',
    expires: 'בתוקף עד',
    grade: 'ציון',
    resume: 'קורות חיים',
  }),
};

const HEBREW_PATTERN = /[\u05d0-\u05ea]/g;
const ARABIC_PATTERN = /[\u0620-\u064a\u066e-\u06d3]/g;
const PERSIAN_AND_URDU_PATTERN = /[\u067e\u0686\u0698\u06a9\u06af\u06cc\u06d2]/g;
const LATIN_PATTERN = /[a-z\u00c0-\u024f]/gi;
// Such resumes name tools and employers in Latin letters, so less than a majority decides.
const MIN_RIGHT_TO_LEFT_SHARE = 0.35;

/** Returns the `languageCode` and the `direction`, 'ltr' or 'rtl', that a resume prints in. */
export function getResumeLocale(resume, entries) {
  const { name, headline } = resume.personal;
  const entryTexts = entries.flatMap((entry) => [entry.heading, ...entry.bullets]);
  const text = [name, headline, resume.summary, ...entryTexts].join(' ');
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  const hebrewCount = countMatches(HEBREW_PATTERN);
  const arabicCount = countMatches(ARABIC_PATTERN);
  const letterCount = hebrewCount + arabicCount;
  const isRightToLeft =
    letterCount > 0 &&
    letterCount >= (letterCount + countMatches(LATIN_PATTERN)) * MIN_RIGHT_TO_LEFT_SHARE;

  const detectLanguageCode = () => {
    if (!isRightToLeft) return 'en';
    if (hebrewCount > arabicCount) return 'he';
    return countMatches(PERSIAN_AND_URDU_PATTERN) > arabicCount / 50 ? 'en' : 'ar';
  };
  const languageCode = resume.language ?? detectLanguageCode();
  return { languageCode, direction: isRightToLeft ? 'rtl' : LANGUAGES[languageCode].direction };
}
