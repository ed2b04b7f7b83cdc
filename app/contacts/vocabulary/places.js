import { createTermSet } from './createTermSet';

// Each group is an ISO 3166 code, followed by the terms that name its country.
const COUNTRY_GROUPS = `
  US usa u_s_a united_states united_states_of_america,
  GB uk u_k united_kingdom great_britain england scotland wales, IE ireland, CA canada,
  AU australia, NZ new_zealand, ZA south_africa, IN india, PK pakistan, BD bangladesh, LK sri_lanka,
  NP nepal, CN china p_r_china prc, TW r_o_c roc taiwan, HK hong_kong, MO macau, JP japan,
  KR korea south_korea republic_of_korea, SG singapore, MY malaysia, ID indonesia, TH thailand,
  VN vietnam viet_nam, PH philippines, KH cambodia, MM myanmar, LA laos, BN brunei,
  AE uae u_a_e arab_emirates united_arab_emirates, SA saudi_arabia ksa, QA qatar, KW kuwait,
  OM oman, BH bahrain, IL israel, JO jordan, LB lebanon, IR iran, IQ iraq, EG egypt,
  MA morocco maroc, DZ algeria algerie, TN tunisia tunisie, NG nigeria, GH ghana, KE kenya,
  TZ tanzania, UG uganda, ET ethiopia, SN senegal, CM cameroon, TR turkey turkiye,
  DE germany deutschland allemagne, AT austria osterreich, CH switzerland schweiz suisse svizzera,
  LI liechtenstein, FR france, BE belgium belgique belgie, LU luxembourg,
  NL netherlands the_netherlands nederland holland, ES spain espana, PT portugal, IT italy italia,
  MT malta, GR greece ελλαδα, CY cyprus, PL poland polska,
  CZ czech_republic czechia ceska_republika, SK slovakia slovensko, HU hungary magyarorszag,
  RO romania, BG bulgaria, RS serbia srbija, HR croatia hrvatska, SI slovenia slovenija,
  UA ukraine украина, RU russia россия, BY belarus, LT lithuania, LV latvia, EE estonia,
  FI finland suomi, SE sweden sverige, NO norway norge, DK denmark danmark, IS iceland,
  KZ kazakhstan, MX mexico, BR brazil brasil, AR argentina, CL chile, CO colombia, PE peru,
  EC ecuador, VE venezuela, UY uruguay, PY paraguay, BO bolivia, PA panama, CR costa_rica,
  GT guatemala, HN honduras, SV el_salvador, NI nicaragua, PR puerto_rico, DO dominican_republic,
  CU cuba, JM jamaica
`;

export const COUNTRY_CODES_BY_TERM = new Map(
  COUNTRY_GROUPS.split(',').flatMap((group) => {
    const [code, ...terms] = createTermSet(group);
    return terms.map((term) => [term, code]);
  }),
);

export const COUNTRIES = new Set(COUNTRY_CODES_BY_TERM.keys());

/** Abbreviations of states and provinces in the US, Canada, Australia and Brazil. */
export const REGION_CODES = createTermSet(`
  al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny
  nc nd oh ok or pa pr ri sc sd tn tx ut vt va wa wv wi wy ab bc mb nb nl ns on pe qc sk nsw vic qld
  act tas nt sa sp rj mg rs ba ce df go es am
`);

/** States, provinces and counties whose names are not also those of large cities. */
export const REGION_NAMES = createTermSet(`
  alabama alaska arizona arkansas california colorado connecticut delaware florida georgia hawaii
  idaho illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan
  minnesota mississippi missouri montana nebraska nevada new_hampshire new_jersey new_mexico
  north_carolina north_dakota ohio oklahoma oregon pennsylvania rhode_island south_carolina
  south_dakota tennessee texas utah vermont virginia west_virginia wisconsin wyoming ontario alberta
  british_columbia manitoba saskatchewan nova_scotia queensland new_south_wales tasmania maharashtra
  karnataka tamil_nadu kerala gujarat telangana haryana punjab rajasthan uttar_pradesh
  madhya_pradesh andhra_pradesh west_bengal selangor surrey kent essex middlesex devon dorset
  somerset suffolk east_sussex west_sussex west_midlands
`);
