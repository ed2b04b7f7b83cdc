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
`);

/** Abbreviations of states and provinces in the US, Canada, Australia and Brazil. */
export const REGION_CODES = createTermSet(`
  al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny
  nc nd oh ok or pa pr ri sc sd tn tx ut vt va wa wv wi wy ab bc mb nb nl ns on pe qc sk nsw vic qld
  act tas nt sa sp rj mg rs ba ce df go es am
`);

/** What precedes a US postcode that starts with 9. */
export const WESTERN_STATES = createTermSet(
  'ca or wa ak hi calif california oregon washington alaska hawaii usa',
);

/** Regions and large cities, in addition to those in the generated list. */
export const PLACES = createTermSet(`
  london manchester birmingham leeds liverpool bristol sheffield newcastle nottingham leicester
  cambridge oxford brighton southampton edinburgh glasgow aberdeen cardiff belfast dublin cork
  galway surrey kent essex sussex middlesex berkshire hampshire hertfordshire yorkshire lancashire
  cheshire devon dorset somerset suffolk norfolk oxfordshire warwickshire midlands herts berks
  new_york brooklyn manhattan sydney melbourne brisbane perth adelaide canberra auckland wellington
  christchurch munich cologne vienna zurich geneva geneve brussels bruxelles brussel antwerp
  antwerpen gent liege amsterdam rotterdam den_haag the_hague utrecht eindhoven groningen delft
  leiden madrid barcelona valencia sevilla bilbao zaragoza malaga lisbon lisboa porto rome roma
  milan milano turin torino napoli firenze bologna athens warsaw prague praha budapest bucharest
  sofia belgrade beograd zagreb ljubljana bratislava kyiv kiev moscow vilnius riga tallinn helsinki
  espoo stockholm goteborg gothenburg malmo uppsala lund oslo copenhagen kobenhavn aarhus reykjavik
  istanbul ankara izmir kadikoy besiktas sisli uskudar umraniye atasehir cankaya dubai abu_dhabi
  sharjah doha riyadh jeddah muscat manama amman beirut tehran tel_aviv jerusalem haifa cairo
  casablanca rabat tunis algiers lagos abuja accra nairobi kampala johannesburg cape_town durban
  mumbai delhi new_delhi bangalore bengaluru chennai kolkata hyderabad pune ahmedabad gurgaon
  gurugram noida jaipur lucknow surat coimbatore kochi cochin indore nagpur thane navi_mumbai
  andheri tamilnadu secunderabad vadodara chandigarh karachi lahore islamabad rawalpindi dhaka
  chittagong colombo kathmandu beijing shanghai shenzhen guangzhou guangdong dongguan hangzhou
  zhejiang jiangsu suzhou nanjing ningbo tianjin chengdu chongqing wuhan xiamen fujian shandong
  qingdao pudong haidian chaoyang kowloon taipei hsinchu taichung kaohsiung tainan taoyuan tokyo
  osaka kyoto yokohama nagoya kanagawa seoul busan incheon gyeonggi daejeon bangkok chiang_mai
  phuket nonthaburi chonburi kuala_lumpur selangor petaling_jaya shah_alam penang pulau_pinang johor
  sabah sarawak melaka perak darul_ehsan jakarta surabaya bandung tangerang bekasi bali manila
  makati quezon_city pasig taguig cebu davao hanoi ha_noi ho_chi_minh hcmc hcm da_nang phnom_penh
  yangon sao_paulo rio_de_janeiro belo_horizonte brasilia curitiba porto_alegre salvador recife
  fortaleza campinas buenos_aires caba santiago lima bogota medellin quito caracas montevideo cdmx
  guadalajara monterrey calif penna tenn conn mich minn wisc okla ariz colo fla
`);
