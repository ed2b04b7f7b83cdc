import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Words that mean a street or a post box and little else. */
export const STREET_WORDS = createTermSet(`
  street road rd avenue ave boulevard blvd lane ln parkway pkwy highway hwy freeway expressway
  turnpike crescent broadway p_o_box po_box pobox post_box gpo private_bag locked_bag
  strasse strabe str gasse allee platz postfach rue chemin impasse quai faubourg bd bld cedex
  avenida avda calle carrera cra carretera ctra calzada camino paseo pasaje jiron apartado poligono
  rambla carrer rua rodovia estrada travessa alameda praca caixa_postal viale piazza piazzale corso
  vicolo strada contrada c_so postbus ul ulica aleja aleje osiedle cad cd cadde caddesi sok sk sokak
  sokagi mah mh mahallesi bulvari bulv blv postboks namesti ulice utca bulevardul calea
  marg salai sarani gali jalan jl jln lorong persiaran lebuh soi thanon duong
  ул улица вул вулиця пр_т пр_кт просп проспект пер переулок пров шоссе наб набережная бул бульвар
  булевар б_р проезд пл площадь οδος λεωφ λεωφορος πλατεια χλμ
`);

/** Street types that are also words or names, and need a number or another signal. */
export const AMBIGUOUS_STREET_WORDS = createTermSet(`
  st dr drive way court ct place pl square sq circle cir terrace ter trail loop row walk close mall
  route rte pike alley path parade esplanade quay wharf mews grove gardens hill ring weg damm ufer
  markt hof am an_der auf_der av avd cours bp cs cl cll paseo plaza pza largo via v_le p_zza laan
  straat plein al os plac nam tr ut gate gata vei vej box pob cross main real approach green view rise vale boul
  rt b_p ro gil daero chome lu dadao anlage wall graben berg stieg pfad ch quartier prol blvr diagonal transversal
`);

/** Endings of compound street names, such as "Bahnhofstraße" and "Storgatan". */
export const STREET_SUFFIX_PATTERN =
  /...(?:strasse|strabe|str|gasse|allee|platz|weg|damm|ufer|chaussee|straat|laan|plein|gracht|kade|singel|dijk|dreef|gatan|vagen|torget|gata|veien|vegen|vej|gade|katu|kuja|street|road|avenue)$/;

/** Parts of a building, which come with a number. */
export const UNIT_WORDS = createTermSet(`
  suite ste unit floor flr fl level lvl room rm apt apartment flat plot lot block blk bldg sector
  phase door shop_no shop no nr mail_stop mailstop mail_code m_s ms mc msc m_c mail_drop mailbox office building pmb km stage wing gala survey
  etage raum gebaude geb og stock bat batiment bureau piso planta oficina of local nave depto int
  andar sala conj cj loja lote quadra bloco piano scala interno lok lokal pok pietro kat daire blok
  lantai lt kav rt rw tingkat aras moo tang
  so lau ngo hem lo д дом буд стр корп корпус оф офис офіс кв этаж эт ет пом каб лит οροφος τ_κ τκ
`);

/** Buildings, districts and landmarks. */
export const LOCALITY_WORDS = createTermSet(`
  building tower towers plaza complex center centre house hall park campus estate court arcade
  chambers mansion heights village town city county district township province state zone area
  industrial_area industrial_estate business_park science_park industrial_park
  nagar colony layout enclave vihar bazar bazaar chowk bhavan bhawan bagh puram peth society market
  midc gidc indl dist distt taluk taluka tal tehsil post opp opposite near nr behind beside next_to
  bus_stand bus_stop station temple junction bypass extension extn apartments residency compound
  block blok teknokent teknopark technopark airport domaine chateau lieu_dit batiment tour espace technopole pavilion annex wing bldg lodge barn farm
  gewerbegebiet industriegebiet haus immeuble parc zi za zac zone_industrielle residence col colonia
  edificio edif torre barrio urb urbanizacion fracc parque centro bairro jardim jd vila zona
  localita loc frazione palazzo gebouw bedrijventerrein budynek sitesi z_i z_a z_a_c o_s_b sit san_sit sanayi_sitesi bolgesi p_i pol_ind toa_nha niwas sadan
  is_merkezi ishani hani osb
  apt carsisi taman kampung bandar seksyen wisma menara bangunan gedung graha ruko komplek kawasan
  kel kec kelurahan kecamatan kabupaten barangay brgy subdivision tambon amphoe khet khwaeng muang
  phuong quan ward ku shi cho chome gu dong
  tp huyen tinh xa kcn khu thi_tran thanh_pho г гор город гр обл область раион р_н краи мкр пос бц тц жк
`);

/** Names of organizations that contain a locality word. */
export const INSTITUTION_TERMS = createTermSet(`
  city_of town_of county_of state_of village_of township_of province_of center_for centre_for
  center_of centre_of research_center research_centre medical_center medical_centre health_center
  health_centre cancer_center flight_center service_center service_centre development_center
  development_centre training_center training_centre care_center state_university state_college
  school_district city_council county_council district_council real_estate
  niederlassung filiale zweigstelle geschaftsstelle oddzial agence subesi centre_national
`);

export const LANDMARK_PREFIXES = createTermSet(
  'opp opposite near nr behind beside next_to proximo_a em_frente frente_a',
);

/** Words that introduce an address and are not part of it. */
export const ADDRESS_LABEL_PATTERN =
  /^(?:(?:(?:head|main|corporate|corp|regd?|registered|branch|sales|admin|mailing|postal|visiting|street|office|home|business|site|factory|our)\.? ?){0,2}(?:address|addr|add|office|off|offices|headquarters|hq|h\.o|b\.o|works|factory|showroom|location|branch|store|shop|clinic|plant|warehouse|res|resi|residence|mail|visit)|adresse|anschrift|büro|siège(?: social)?|direcci[oó]n|dir|domicilio|oficina|matriz|sucursal|filial|endere[cç]o|end|morada|indirizzo|sede(?: \p{L}+)?|(?:bezoek|post)?adres|biuro|siedziba|merkez|fabrika|[sş]ube|(?:besöks|post)?adress|(?:post|haus)anschrift|adresa|alamat|kantor|địa chỉ|[đd]\/?c|vp(?:gd|đd)?|văn phòng|trụ sở(?: chính)?|nhà máy|xưởng|chi nhánh|c[sn] ?\d|адреса?|офис|склад|производство|διεύθυνση|δ\/νση|a)\.? ?(?::-?|[|;])\s*|^(?:address|adresse?|direcci[oó]n(?! de | general| comercial)|endere[cç]o|indirizzo|alamat|add\.|head office|regd\.? office)[\s.-]+|^(?:(?:公司)?[地住] ?[址所]|주 ?소|본 ?사|공 ?장|本 ?社)[ .:]*|^(?:工 ?場|本 ?店|[\u4e00-\u9fff]{0,3}(?:支[店社]|営業所|事務所)|[가-힣]{0,3}(?:지 ?사|사무[소실]|연구소)|본 ?점)[ :]+(?=.*\d)|^(?:總?公司|工廠) ?: ?|^A\. (?=[\d(]|[가-힣]|P\.?O)/iu;

export const CJK_ADDRESS_PATTERN =
  /[省市区區县縣県镇鎮乡鄉村都府町路街道巷弄段号號楼樓室层層階番]|丁目|大厦|大廈|ビル|[가-힣\d][시도구군동읍면로길층호](?![가-힣])|빌딩|타워|서울/g;

/** The postcode, province or city with which a Chinese, Japanese or Korean address starts. */
export const CJK_ADDRESS_START_PATTERN =
  /^(?:\S{1,5} )?(?:〒|\d{0,6} ?[\u4e00-\u9fff]{2,3}[都道府県省市縣]|(?:\(?\d{5}\)? )?(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|충[북남청]|전[북남라]|경[북남상]|제주))/;
