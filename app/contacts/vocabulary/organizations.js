import { createTermSet } from './createTermSet';

/** Legal forms that identify a company wherever they appear in a line. */
export const LEGAL_FORMS = createTermSet(`
  inc incorporated corp corporation ltd limited llc llp pllc plc pvt pty pte l_l_c l_l_p gmbh mbh
  ggmbh gesmbh gbr ohg kgaa partg sarl s_a_r eurl sasu selarl sprl bvba ltda ltee eireli cia srl
  s_r_l s_p_a s_n_c s_a_s s_a_c sa_de_cv a_de_c slu s_l_u lda unipessoal sp_z spzoo z_o_o sp_j sp_k
  spolka ltd_sti sirketi oyj aps sro s_r_o spol kft zrt nyrt d_o_o sdn bhd berhad tbk tnhh jsc ojsc fze
  fzco fzc dmcc wll w_l_l coltd pvtltd vof v_o_f
`);

/** Legal forms that are also words or abbreviations, and count only at the end of a line. */
export const FINAL_LEGAL_FORMS = createTermSet(`
  co company ag kg ug se eg e_v e_k sa s_a sas spa snc sl s_l s_c bv b_v nv n_v ab as a_s asa oy
  sti lp l_p p_c p_a k_k ооо оао зао пао еоод оод αε α_ε επε ε_π_ε ικε οε
`);

/** Words of longer legal forms, which identify no company by themselves. */
export const LEGAL_FORM_PARTS = createTermSet(`
  private san tic sp oo cv persero co_phan mtv mot_thanh_vien trach_nhiem huu_han
`);

/** Legal forms that precede the name. */
export const INITIAL_LEGAL_FORMS = createTermSet(`
  pt cv ud uab sia ooo phu pphu fhu puh p_h_u p_p_h f_h_u cong_ty
  cty cong_ty_tnhh cong_ty_cp ооо оао зао пао ао ип тов пп тоо еоод оод
`);

/** Chinese, Japanese, Korean and Thai legal forms, which are written without spaces. */
export const UNSPACED_LEGAL_FORM_PATTERN =
  /(?:株式|有限|合同|合資|合名)会社|(?:股份)?有限(?:责任|責任)?公司|[(（][株有주유][)）]|[㈱㈲㈜]|주식회사|유한회사|บริษัท|จำกัด/;

/** Domain stems of mail, internet and hosting providers, which name no employer. */
export const PROVIDER_STEMS = createTermSet(`
  gmail googlemail yahoo ymail rocketmail hotmail outlook live msn aol icloud me mac proton
  protonmail pm zoho mail email gmx fastmail hey tutanota comcast att sbcglobal verizon bellsouth
  cox charter earthlink pacbell optonline rr juno shaw rogers sympatico telus videotron btinternet
  btconnect sky talktalk virginmedia ntlworld eircom bigpond optusnet xtra web t-online freenet
  arcor posteo bluewin aon orange wanadoo free sfr laposte neuf skynet telenet ziggo kpnmail planet
  xs4all hetnet telefonica terra prodigy uol bol ig globo sapo libero virgilio alice tiscali tin
  fastwebnet pec wp o2 onet op interia poczta gazeta tlen vp neostrada mynet ttmail superonline
  yandex seznam centrum volny freemail telia online rediffmail rediff vsnl sify bsnl dataone qq
  foxmail 163 126 139 sina sohu yeah aliyun hinet netvigator naver daum hanmail nate singnet
  streamyx wix wixsite wordpress blogspot weebly squarespace tumblr linktr bit goo wa vimeo etsy
  soundcloud bandcamp calendly flickr myspace deviantart artstation yelp booksy nic google
  list bk inbox rambler narod ukr meta abv dir mts eunet otenet forthnet vk ok zalo kakao line nifty
  biglobe ocn docomo ezweb softbank so-net plala seed pchome 189 tom 21cn hanafos korea empas vnn
  fpt
`);

/** Local parts of email addresses that belong to an organization and not to a person. */
export const SHARED_MAILBOXES = createTermSet(`
  info information informacion infos contact contacto contacte contato contatti kontakt iletisim
  bilgi hello hallo hola bonjour hi office buero buro biuro bureau mail email post admin
  administration administracion sales ventas vendas vertrieb commercial comercial commerciale
  marketing support help service services team enquiry enquiries inquiry inquiries reception accueil
  secretariat sekretariat order orders booking bookings account accounts billing press hr jobs
  careers studio shop general geral
`);
