import { createTermSet } from './createTermSet';

export const PHONE_LABELS = createTermSet(`
  t p m c o d h w tel tele telephone phone phones ph phn pho tl mobile mob mo mbl mobil cell cel
  cellular cellphone direct dir dd ddi did dl office off ofc work home res resi main toll tollfree
  freephone hotline helpline landline switchboard reception contact call text sms voice pager
  whatsapp wa viber hp handphone gsm telefon fon handy funk durchwahl zentrale buro privat natel
  portable port fixe bureau standard telefono telefonos tels telf tlf tfno tlfno fono movil celular
  fijo oficina telefone fone fones telemovel tlm cellulare ufficio telefoon mobiel kom komorka
  pbx bus business infolinia zap is tty tdd mobilni mobiltelefon mobiltelefonu puh puhelin telp telepon dt
  r nextel conm conmutador lada dtdd mp mb mobi ofis sekretariat secretary secretariat
  appointments reservations emergency general voicemail voip handset centralino
`);

/** Includes the usual misreadings of "Fax". */
export const FAX_LABELS = createTermSet(`
  f fx fax faks facsimile telefax telefaks telec telecopie telecopieur efax faxe faksi belgegecer eax fex
  fay fac fak fox fux ax fa fas faz pax rax fsx fnx faksimile faksimili fernkopie
  telecop telefacsimile tfx
`);

/** Words that occur in a phone label without giving its type. */
export const LABEL_FILLERS = createTermSet(`
  no nos nr number line free dial us me or and at on ext code nummer numero
`);

/** Labels of tax, license, registration and bank numbers. */
export const IDENTIFIER_LABELS = createTermSet(`
  vat tax ein tin gst gstin pan cin abn acn uen reg regn registration license licence lic dre bre
  calbre nmls mls npi ccb roc id iso iban bic swift account acct a_c bsb isbn duns company_no
  ust idnr steuernummer steuernr st_nr hrb hra blz konto kto uid siret siren tva rcs ape orias nif
  cif rfc ruc rut nit cuit cedula ced cnpj cpf crm cro crp crea creci oab iva piva c_f rea kvk btw
  nip regon krs vergi v_d vkn mersis sicil org orgnr cvr ico dic npwp mst qq icq orcid
  regd registered cert certificate permit provider serial adoszam oib pib cui tunnus bank bca acc
  ext extn skype wechat msn dx sst brn ssm trn ntn siup crc rpps adeli colegiado matricula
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
`);

/** Labels and headings that carry no value, in addition to the phone and fax labels. */
export const OTHER_LABELS = createTermSet(`
  e email mail e_mail courriel correo eposta e_posta web website site internet url www homepage
  address add addr adresse adres direccion endereco indirizzo name
`);

export const CJK_PHONE_LABEL_PATTERN =
  /电 ?话|電 ?話|手 ?[机機]|移动|行動|携帯|直[线線通]|总机|总線|专线|專線|热线/;
export const CJK_FAX_LABEL_PATTERN = /[传傳] ?真/;
export const CJK_IDENTIFIER_LABEL_PATTERN = /統一編號|統編|税号|账号|帳號/;
export const CJK_POSTAL_LABEL_PATTERN = /邮 ?编|郵 ?編|〒/;
