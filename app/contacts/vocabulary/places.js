import { createTermSet } from './createTermSet';

export const COUNTRIES = createTermSet(`
  usa u_s_a united_states uk u_k united_kingdom great_britain england scotland wales ireland canada
  australia new_zealand south_africa india pakistan bangladesh sri_lanka nepal china p_r_china prc
  r_o_c roc hong_kong macau taiwan japan korea south_korea singapore malaysia indonesia thailand
  vietnam viet_nam philippines cambodia myanmar laos brunei uae u_a_e arab_emirates saudi_arabia ksa
  qatar kuwait oman bahrain israel jordan lebanon iran iraq egypt morocco maroc algeria algerie
  tunisia tunisie nigeria ghana kenya tanzania uganda ethiopia senegal cameroon turkey turkiye
  germany deutschland allemagne austria osterreich switzerland schweiz suisse svizzera liechtenstein
  france belgium belgique belgie luxembourg netherlands the_netherlands nederland holland spain
  espana portugal italy italia malta greece cyprus poland polska czech_republic czechia
  ceska_republika slovakia slovensko hungary magyarorszag romania bulgaria serbia srbija croatia
  hrvatska slovenia slovenija ukraine russia belarus lithuania latvia estonia finland suomi sweden
  sverige norway norge denmark danmark iceland kazakhstan mexico brazil brasil argentina chile
  colombia peru ecuador venezuela uruguay paraguay bolivia panama costa_rica guatemala honduras
  el_salvador nicaragua puerto_rico dominican_republic cuba jamaica
  united_states_of_america united_arab_emirates republic_of_korea россия украина ελλαδα
`);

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
