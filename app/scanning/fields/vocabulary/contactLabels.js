import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Matches the private-use characters, which stand for icons. */
export const ICON_PATTERN = /[\ue000-\uf8ff]/g;

export const WORK_LABELS = createTermSet(`
  t p o d w tel tele telephone phone phones ph phn pho tl direct dir dd ddi did dl office off ofc
  work main toll tollfree freephone hotline helpline landline switchboard reception voice telefon
  fon durchwahl zentrale buro fixe bureau standard telefono telefonos tels telf tlf tfno tlfno fono
  fijo oficina telefone fone fones ufficio telefoon pbx bus business infolinia is puh puhelin telp
  telepon dt conm conmutador lada ofis sekretariat secretary secretariat reservations
  general centralino dien thoai т тел телефон раб τ τηλ τηλεφωνο
`);

export const MOBILE_LABELS = createTermSet(`
  m c mobile mob mo mbl mobil cell cel cellular cellphone text sms whatsapp wa viber hp handphone gsm
  handy funk natel portable port movil celular telemovel tlm cellulare mobiel kom komorka zap
  mobilni mobiltelefon mobiltelefonu nextel dtdd mp mb mobi handset di dong zalo м моб мобильныи сот
  κ κιν κινητο
`);

export const HOME_LABELS = createTermSet('h r home res resi residence privat dom domowy');

/** Labels of numbers that are none of the above. */
export const UNTYPED_PHONE_LABELS = createTermSet(`
  contact kontakt contato contacto call pager tty tdd emergency voicemail voip
  reservas reservierung rezerwacje rejestracja zapisy appointment appointments booking bookings
  enquiry enquiries epabx pabx
`);

/** Includes the usual misreadings of "Fax". */
export const FAX_LABELS = createTermSet(`
  f fx fax faks facsimile telefax telefaks telec telecopie telecopieur efax faxe faksi belgegecer eax fex
  fay fac fak fox fux ax fa fas faz pax rax fsx fnx faksimile faksimili fernkopie
  telecop telecopier telecopy telefacsimile tfx ф факс φαξ
`);

/** Words that occur in a phone label without giving its type. */
export const LABEL_FILLERS = createTermSet(`
  no nos nr number line free dial us me or and at on ext code nummer numero lub albo ou oder или wechat
`);

/** Labels of tax, license, registration and bank numbers. */
export const IDENTIFIER_LABELS = createTermSet(`
  vat tax ein tin gst gstin pan cin abn acn uen reg regn registration license licence lic dre bre
  calbre nmls mls npi ccb roc id iso iban bic swift account acct a_c bsb isbn duns company_no
  ust idnr steuernummer steuernr st_nr hrb hra blz konto kto uid siret siren tva rcs ape orias nif
  cif rfc ruc rut nit cuit cedula ced cnpj cpf crm cro crp crea creci oab iva piva c_f rea kvk btw
  nip regon krs vergi v_d vkn mersis sicil org orgnr cvr ico dic npwp mst qq icq orcid
  regd registered cert certificate permit provider adoszam oib pib cui tunnus bank bca acc
  fssai rera maharera rni udyam iec dl_no c_r inami riziv nmlsr
  ext extn skype wechat msn dx sst brn ssm trn ntn siup crc rpps adeli colegiado matricula
  gg telex tlx stk tk инн кпп огрн огрнип окпо бик єдрпоу еик булстат пиб αφμ α_φ_μ γεμη
  ma_so ma_so_thue
  nr_licencji licencji uprawnien свидетельство свідоцтво рег лицензия ліцензія мб giay_phep gphd
  gpkd so_tk tai_khoan
  ic im_k
  rc agency_code
`);

/** Labels of post box numbers and postcodes, which have fewer digits than most phone numbers. */
export const POSTAL_LABELS = createTermSet(`
  box postfach postbus bp apartado cep zip pin pincode postcode plz cp postal
`);

/** Words and abbreviations in opening hours. */
export const SCHEDULE_WORDS = createTermSet(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat
  sun daily weekdays hours hrs open closed timing timings montag freitag samstag mo_fr mo_do mo_sa
  uhr offnungszeiten sprechzeiten lundi vendredi samedi dimanche ouvert horaires lunes viernes
  sabado horario segunda domingo sexta lunedi venerdi sabato orario maandag vrijdag zaterdag pon pn sob godz czynne
  pazartesi cumartesi
  otwarcia mo_cua пн пт сб вс выходных ежедневно δευτερα παρασκευη σαββατο
`);

/** Labels and headings that carry no value, in addition to the phone and fax labels. */
export const OTHER_LABELS = createTermSet(`
  e email mail e_mail courriel correo eposta e_posta web website site internet url www homepage
  address add addr adresse adres direccion endereco indirizzo name
  саит почта эл адрес
`);

/** Labels in Chinese, Japanese and Korean, by the type of the number. */
export const CJK_LABEL_PATTERNS = {
  fax: /[传傳] ?[真眞]|ファッ?クス|팩 ?스|전 ?송/,
  mobile: /手 ?[机機提]|移动|行 ?動|携 ?帯|휴 ?대|핸드폰|모바일/,
  work: /电 ?话|電 ?話|直[线線通]|总机|總機|总线|专线|專線|热线|^代表$|전 ?화|직 ?통|연락처|사무실/,
};
export const CJK_IDENTIFIER_LABEL_PATTERN =
  /統一編號|統編|字號|税号|账号|帳號|登録|登錄|免許|許可|사업자|등록|계좌|은행|농협|증번호|허가|인가|신고번호|[执執]照|[许許]可|登字|[农工建中]行|开户|代碼|代码/;
export const CJK_POSTAL_LABEL_PATTERN = /邮 ?编|郵 ?編|〒/;
export const CJK_OTHER_LABEL_PATTERN =
  /^(?:邮箱|郵箱|信箱|電子[郵信].|电邮|電郵|网址|網址|メール|이메일|홈페이지)\W*$/;
