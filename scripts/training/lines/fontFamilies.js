// Each name is the start of a font file's name, up to the first hyphen or underscore.
const splitNames = (names) => names.trim().split(/\s+/);

/** `[weight, families]` entries. The first group stands in for the common office typefaces. */
export const TRAINING_FAMILIES = [
  [
    30,
    splitNames(`Arimo Carlito DejaVuSans Jost LiberationSansNarrow LiberationSerif Montserrat
      NimbusRoman NimbusSans NimbusSansNarrow OpenSans P052 PTSans SourceSans3 URWGothic Cabin`),
  ],
  [
    38,
    splitNames(`Archivo Asap Barlow BarlowCondensed ChakraPetch Comfortaa ComicNeue DMSans Exo2
      FiraSans IBMPlexMono IBMPlexSans JosefinSans Jura Lato LeagueGothic LeagueSpartan
      LibreFranklin Nunito Oswald Overpass Poppins PTSansNarrow Questrial Quicksand Rajdhani Raleway
      Roboto RobotoCondensed Rubik Saira TenorSans TitilliumWeb Ubuntu Urbanist BebasNeue Geist
      HankenGrotesk Manrope PlusJakartaSans PublicSans BeVietnamPro LiberationSans`),
  ],
  [
    25,
    splitNames(`Alegreya Bitter BodoniModa C059 Cardo Cinzel Cormorant CourierPrime CrimsonText
      DMSerifDisplay EBGaramond LibreBaskerville LibreCaslonText Merriweather PlayfairDisplay
      RobotoSlab SortsMillGoudy URWBookman ZillaSlab DejaVuSerif IBMPlexSerif`),
  ],
  [
    7,
    splitNames(`AlexBrush Allura Caveat DancingScript GreatVibes Kalam Lobster MarckScript Pacifico
      Z003`),
  ],
];

/** Families that only the benchmark renders. */
export const EVALUATION_FAMILIES = [
  [1, splitNames('Figtree Lora MavenPro Mulish PTSerif RedHatDisplay Spectral WorkSans')],
];
const GREEK_EVALUATION_FAMILIES = [[1, splitNames('Geologica Literata')]];

/** Families without lowercase shapes, and families whose capitals do not form legible words. */
export const UPPERCASE_FAMILIES = ['BebasNeue', 'Cinzel'];
export const CURSIVE_FAMILIES = TRAINING_FAMILIES[3][1];
export const PRINT_FAMILIES = TRAINING_FAMILIES.slice(0, 3);

const listFamilies = (training, evaluation) => ({
  training: [[1, splitNames(training)]],
  evaluation: [[1, splitNames(evaluation)]],
});
const ALPHABETIC_FAMILIES = { training: TRAINING_FAMILIES, evaluation: EVALUATION_FAMILIES };

/** By the keys of LANGUAGES. A family that is listed twice is picked twice as often. */
export const FAMILIES_BY_LANGUAGE = {
  russian: ALPHABETIC_FAMILIES,
  ukrainian: ALPHABETIC_FAMILIES,
  bulgarian: ALPHABETIC_FAMILIES,
  serbian: ALPHABETIC_FAMILIES,
  greek: { training: TRAINING_FAMILIES, evaluation: GREEK_EVALUATION_FAMILIES },
  vietnamese: ALPHABETIC_FAMILIES,
  japanese: listFamilies(
    `NotoSansJP NotoSansJP NotoSerifJP NotoSerifJP NotoSerifCJK BIZUDPGothic ZenMaruGothic
    MPLUSRounded1c ipagp VL MTLmr3m ukai`,
    'ZenKakuGothicNew MTLc3m',
  ),
  korean: listFamilies(
    `NotoSansKR NotoSansKR NotoSansKR NotoSerifCJK NanumGothic NanumGothicBold NanumBarunGothic
    NanumBarunGothicBold NanumSquareR NanumSquareB NanumSquareRoundR NanumMyeongjo NanumMyeongjoBold
    UnBatangBold UnGraphic UnGraphicBold UnDinaru UnDinaruBold UnGungseo gulim dotum hline`,
    'UnDotum UnDotumBold batang',
  ),
  traditionalChinese: listFamilies(
    'NotoSansTC NotoSansTC NotoSansTC NotoSerifCJK NotoSerifCJK ukai uming cwkai cwyen wqy',
    'cwheib cwming',
  ),
  simplifiedChinese: listFamilies(
    'NotoSansSC NotoSansSC NotoSerifCJK ukai uming wqy',
    'DroidSansFallbackFull',
  ),
};

const listNotoFamilies = (script) => listFamilies(`NotoSans${script}`, `NotoSerif${script}`);

/** `[weight, { locale, training, evaluation }]` entries of the scripts that no head reads. */
export const UNREADABLE_SCRIPTS = [
  [
    8,
    'ar',
    listFamilies('NotoSansArabic NotoNaskhArabic NotoKufiArabic Cairo Amiri DejaVuSans', 'Tajawal'),
  ],
  [2, 'fa', listFamilies('NotoNaskhArabic NotoNastaliqUrdu Amiri', 'Tajawal')],
  [
    6,
    'he',
    listFamilies(
      'NotoSansHebrew NotoSerifHebrew Heebo Arimo Rubik DavidCLM MiriamCLM',
      'FrankRuhlLibre',
    ),
  ],
  [
    7,
    'th',
    listFamilies('NotoSansThai NotoSerifThai NotoLoopedThai Sarabun Kanit Norasi', 'Loma Prompt'),
  ],
  [5, 'hi', listFamilies('NotoSansDevanagari NotoSerifDevanagari Hind Poppins Kalam', 'Lohit')],
  ...Object.entries({
    am: 'Ethiopic',
    bn: 'Bengali',
    gu: 'Gujarati',
    hy: 'Armenian',
    ka: 'Georgian',
    km: 'Khmer',
    kn: 'Kannada',
    lo: 'Lao',
    ml: 'Malayalam',
    my: 'Myanmar',
    pa: 'Gurmukhi',
    si: 'Sinhala',
    ta: 'Tamil',
    te: 'Telugu',
  }).map(([locale, script]) => [0.8, locale, listNotoFamilies(script)]),
].map(([weight, locale, families]) => [weight, { locale, ...families }]);
