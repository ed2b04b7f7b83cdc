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
      Roboto RobotoCondensed Rubik Saira TenorSans TitilliumWeb Ubuntu Urbanist BebasNeue`),
  ],
  [
    25,
    splitNames(`Alegreya Bitter BodoniModa C059 Cardo Cinzel Cormorant CourierPrime CrimsonText
      DMSerifDisplay EBGaramond LibreBaskerville LibreCaslonText Merriweather PlayfairDisplay
      RobotoSlab SortsMillGoudy URWBookman ZillaSlab`),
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

/** Families without lowercase shapes, and families whose capitals do not form legible words. */
export const UPPERCASE_FAMILIES = ['BebasNeue', 'Cinzel'];
export const SCRIPT_FAMILIES = TRAINING_FAMILIES[3][1];

export const CHINESE_FAMILIES = ['NotoSansCJK', 'NotoSerifCJK'];
export const UNSUPPORTED_SCRIPT_FAMILIES = {
  ar: 'NotoSansArabic',
  he: 'NotoSansHebrew',
  ko: 'NotoSansCJK',
  th: 'NotoSansThai',
};
