import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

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
  москва санкт_петербург киів софия пловдив варна београд нови_сад минск алматы българия србија рф
  αθηνα θεσσαλονικη πειραιας πατρα ηρακλειο αττικη μαρουσι γλυφαδα κυπρος λευκωσια tp_hcm tphcm
`);
