import { createTermSet } from './createTermSet';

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
  streamyx wix wixsite wordpress blogspot weebly squarespace tumblr linktr bit goo wa
`);

/** Top-level domains that identify a website in any letter case and without "www". */
export const COMMON_SUFFIXES = createTermSet(`
  com org net edu gov biz info io de fr nl pl uk ch eu
`);

/** Local parts that belong to an organization and not to a person. */
export const MAILBOX_NAMES = createTermSet(`
  info hello contact sales office mail email admin support service enquiries bookings kontakt biuro
  contato contacto ventas vendas comercial bilgi
`);
