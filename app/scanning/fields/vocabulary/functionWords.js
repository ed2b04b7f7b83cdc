import { createTermSet } from '../../../contacts/vocabulary/createTermSet';

/** Words that continue a phrase, so a line cannot end with them. */
export const CONNECTORS = createTermSet(`
  of and for the at in to und fur der des im de du et pour la en del y para da do dos das e di della
  per van voor ds i w na ve och og dan
  va по и с за на з та και
`);

/** Endings that derive ordinary words, which lets a word be recognized without a dictionary. */
export const DERIVED_WORD_PATTERN =
  /...(?:olog(?:y|ie|ia|ii)|[st]ion(?:s|al)?|ical|tics|nics|ments?|ness|ship|ities|[aiu]tive|ative|ables?|cion|ciones|miento|idad|idades|cao|coes|idade|zion[ei]|ique|iques|..ungen|..[lrt]ung|keit|schaft|isch(?:e[rs]?)?|owe|owych|czn[aey]|nosci?|anie|enie|[cl][iu]l[iu]k|l[iu]g[iu]|leri|lari|.ych|.ow|.ach|acja|acje|acji|cyjn[aey]|agem|[ae]ria|ados|adas|icos|icas|mentos?|istas?|ние|ния|ции|ция|ство|ых|ями)$/;

/** Words that occur in slogans and sentences but rarely in names. */
export const SLOGAN_WORDS = createTermSet(`
  we our your you us my is are be with all any every that this it_s from since best more make makes
  making get call visit follow free please thank thanks only not no where what when here better
  available specializing specialising specialists_in dealers_in dealer_in deals_in manufacturers_of
  manufacturer_of mfrs mfg_of suppliers_of kinds types authorised authorized certified iso
  established est estd serving providing appointment member_of subsidiary division_of part_of owned
  wir ihr ihre ihren sie ist mit seit alle nach vous votre vos nous notre nos avec depuis tous
  tu su sus nuestro nuestra con desde todo todos sua seu nossa nosso voce com tuo tua dal uw jouw
  wij met sinds twoj twoja dla oraz icin ile her
  authentic welcome managed_by operated_by affiliate affiliated_with offered_through equal_housing
  equal_opportunity registered_in registered_office recycled stockist stockists exporters_of
  importers_of zapraszamy oferujemy menerima melayani
  por bez od do z lub przy sem em ao aos uma nos nas sin una los las sur aux dans ohne bei auf
  chuyen uy_tin chat_luong phuc_vu quy_khach cac_loai мы вас ваш ваша для все любые скидка σας για απο
`);
