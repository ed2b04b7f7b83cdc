/** `[weight, faker locale]` entries. */
export const LOCALES = [
  ...Object.entries({ en_US: 24, en_GB: 7, en_IN: 7, en_AU: 2, en_CA: 2, en_NG: 1, id_ID: 3 }),
  ...Object.entries({ de: 8, de_AT: 1, de_CH: 1, fr: 7, es: 4, es_MX: 3, pt_BR: 4, pt_PT: 2 }),
  ...Object.entries({ it: 3, nl: 3, sv: 2, nb_NO: 2, da: 2, fi: 2, pl: 5, cs_CZ: 3, sk: 2 }),
  ...Object.entries({ hu: 2, hr: 2, ro: 2, lv: 2, tr: 6 }),
].map(([locale, weight]) => [weight, locale]);

export const splitList = (list) => list.trim().split(/,\s+/);

export const PHONE_LABELS = splitList(`Tel, Tel., Tél., Phone, Ph, Fax, Mobile, Mob., Cell, Office,
  Direct, Telefon, Telefax, Mobil, Teléfono, Móvil, Cel., Fone, Tlf., GSM, Faks, Cep, tel., fax,
  kom., Off., Res., HP, Telp., WhatsApp, Toll Free, T, F, M, P, C, D, O, t, f, m, p`);
export const EMAIL_LABELS = splitList('E, e, Email, E-mail, E-Mail, e-mail, email, Mail, E-posta');
export const WEBSITE_LABELS = splitList('W, w, Web, web, Website, Internet, URL, Site');
export const LABEL_SEPARATORS = [': ', ': ', ': ', ' ', ' ', '  ', ' : ', ':', ' | ', ' - '];
export const VALUE_SEPARATORS = [' | ', ' • ', ' · ', ', ', ', ', ' - ', ' – ', ' / ', '   '];

export const PHONE_PATTERNS =
  splitList(`+## ### ### ###, +## (0) ## #### ####, +## (0)### ######-##,
  (###) ###-####, ###.###.####, ###-###-####, +1 ### ### ####, 0# ## ## ## ##, +##-#####-#####,
  0### / ## ## ##, +### #### ####, (+##) ###.###.###, ##########, (0##) #### ####, +###########`);

export const HONORIFICS = splitList(`Dr., Prof. Dr., Dipl.-Ing., Mr., Mrs., Ing., Mag., Lic., Av.,
  Dott., mgr inż., Eng.º, Dr.ª, Ir.`);
export const POST_NOMINALS = splitList(
  'Ph.D., MBA, M.D., CPA, P.E., Jr., III, II, M.Sc., LL.M., PMP',
);
export const LEGAL_FORMS = splitList(`Inc., LLC, Ltd., Co., Pvt. Ltd., Pte Ltd, Sdn. Bhd., GmbH, AG,
  GmbH & Co. KG, S.A., S.L., S.r.l., S.p.A., B.V., A/S, AB, Oy, Sp. z o.o., s.r.o., Kft., A.Ş.,
  Ltd. Şti., Ltda., S.A. de C.V., (Pty) Ltd, ®, & Sons`);

export const JOB_TITLES = splitList(`CEO, CTO, Founder & CEO, Co-Founder, Owner, President, Partner,
  Managing Director, Sales Manager, Attorney at Law, Vice President, IT Consultant, R&D Engineer,
  UI/UX Designer, Sr. Analyst II, Associate Professor, Proprietor, REALTOR®, Geschäftsführer,
  Büroleiterin, Rechtsanwältin, Außendienst, Directeur Général, Chargée d’affaires, Ingénieur,
  Gérant, Maître de conférences, Président, Diseñador Gráfico, Dirección Técnica, Médico,
  Sócio-Gerente, Relações Públicas, Gestão de Operações, Responsabile Qualità, Coördinator,
  Prezes Zarządu, Właściciel, Główna Księgowa, Genel Müdür, Satış Temsilcisi, İnşaat Mühendisi,
  Yönetim Kurulu Başkanı, Försäljningschef, Direktør, Rådgiver, Myyntipäällikkö, Ředitel,
  Ügyvezető igazgató, Director Vânzări, Valdes priekšsēdētājs, Pardavimų vadovė`);

export const ADDRESS_PATTERNS = splitList(`Suite ###, P.O. Box ####, #th Floor, 1st Floor, No. ##/#,
  Nº ##, n° ##, #º andar, #ª planta, Unit #?, Plot No. ###, Kat: # D: ##, Lot ##-#, Blk ###,
  Level ##, Apt. #?, Sector-##, Km #.#, lok. ##, CEP #####-###`);

/** Short words in which I, l, 1, O and 0 stand beside each other or alone. */
export const LOOKALIKE_PATTERNS =
  splitList(`1 {word} Drive, 1{word}, #th Fl., 1st Fl., 11 {word} Hill,
  {word} II, {word} III, I-## {word}, IL 6####, PA 1####, RI 0####, Elm {word}, Ill. 1#, Al {word},
  {word} Intl., Illinois, Il {word}, {word} Allee 1#, {word}straße 1#, Groß{word}, Weiß, {word}gasse,
  O1# 1?L, SW1? #?L, L1# 0??, H#L 1?#, No.1 {word}, IT {word}, AI {word}, İ{word}, {word} İş, Işıl,
  Michał {word}, Paweł, Rafał, Białystok, Małgorzata, ul. Długa 1#, Wrocław, Bl. 1#, 10/1, Ltd., LLC`);

export const DOMAIN_SUFFIXES =
  splitList(`co.jp, ne.jp, co.kr, com.tw, com.cn, co.il, co.in, co.id, io,
  nl, fi, li, cl, pl, it, info, ie, edu, gov, org, net, biz, co.uk, com.au, ac.uk, ru, gr, vn, ai`);

export const ACCENTED_LOCALES = splitList(
  'de, de, de, tr, tr, sv, fr, es, pt_BR, pl, pl, ro, ro, da, cs_CZ, hu, fi',
);
