import { readFileSync } from 'node:fs';
import { ICONS } from '../../../app/scanning/ocr/icons';
import { hasGlyphs } from './fontLibrary';

// The fonts of react-native-vector-icons, each with the name of its glyph map.
const GLYPH_MAP_BY_FONT = {
  ...Object.fromEntries(
    `AntDesign Entypo EvilIcons Feather FontAwesome Fontisto Foundation Ionicons
    MaterialCommunityIcons MaterialIcons Octicons SimpleLineIcons`
      .split(/\s+/)
      .map((name) => [name, name]),
  ),
  FontAwesome5_Solid: 'FontAwesome5Free',
  FontAwesome6_Solid: 'FontAwesome6Free',
  FontAwesome6_Regular: 'FontAwesome6Free',
  FontAwesome6_Brands: 'FontAwesome6Free',
};

const NAMES_BY_KIND = {
  phone: `phone call telephone old-phone phone-call phone-alt phone-flip phone-volume phone-classic
    phone-in-talk phone-square phone-square-alt square-phone deskphone local-phone phone-enabled`,
  mobile: `mobile mobile1 old-mobile smartphone mobile-alt mobile-retro mobile-screen mobile-button
    mobile-screen-button phone-portrait cellphone cellphone-basic cellphone-sound phone-android
    phone-iphone device-mobile screen-smartphone`,
  fax: 'fax print printer local-printshop',
  email: `mail email envelope envelope-o envelope-open envelope-square mail-with-circle mail-open
    email-open email-variant email-box drafts`,
  web: `globe earth world world-o web public globe-americas globe-europe globe-asia globe-alt
    earth-africa web-box internet-explorer`,
  other: `map-marker map-marker-alt location location-pin location-on location-dot place map-pin pin
    enviroment enviromento home house office-building building facebook facebook-f facebook-square
    instagram linkedin linkedin-in twitter x-twitter whatsapp skype youtube telegram weixin tiktok
    logo-facebook logo-instagram logo-whatsapp user person account clock link send star heart`,
};
const KIND_WEIGHTS = { phone: 5, mobile: 3, fax: 3, email: 4, web: 3, other: 5 };

/** Returns `pickIcon(random)`, whose result is `{ kind, label, text, font }`. */
export const createIconPicker = (fontLibrary) => {
  const glyphs = Object.entries(GLYPH_MAP_BY_FONT).flatMap(([fontName, mapName]) => {
    const font = fontLibrary.loadFont(fontLibrary.getPath(`${fontName}.ttf`));
    const codePoints = JSON.parse(readFileSync(fontLibrary.getPath(`${mapName}.json`), 'utf8'));
    return Object.entries(codePoints).map(([name, codePoint]) => ({
      name: name.replace(/-(outline|sharp)$/, ''),
      text: String.fromCodePoint(codePoint),
      font,
    }));
  });
  const entries = Object.entries(NAMES_BY_KIND).map(([kind, nameList]) => {
    const names = nameList.split(/\s+/);
    const icons = glyphs
      .filter(({ name, text, font }) => names.includes(name) && hasGlyphs(font, text))
      .map(({ text, font }) => ({ kind, label: ICONS[kind], text, font }));
    return [KIND_WEIGHTS[kind], icons];
  });
  return (random) => random.pickItem(random.pickWeighted(entries));
};
