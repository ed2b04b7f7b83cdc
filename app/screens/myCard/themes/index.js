import CyberBackground from './cyberDark/CyberBackground';
import CyberFront from './cyberDark/CyberFront';
import CyberSwatch from './cyberDark/CyberSwatch';
import { styles as cyberStyles } from './cyberDark/styles';
import EmeraldBackground from './emerald/EmeraldBackground';
import EmeraldFront from './emerald/EmeraldFront';
import EmeraldSwatch from './emerald/EmeraldSwatch';
import { styles as emeraldStyles } from './emerald/styles';
import IvoryBackground from './ivory/IvoryBackground';
import IvoryFront from './ivory/IvoryFront';
import IvorySwatch from './ivory/IvorySwatch';
import { styles as ivoryStyles } from './ivory/styles';
import MarbleBackground from './marble/MarbleBackground';
import MarbleFront from './marble/MarbleFront';
import MarbleSwatch from './marble/MarbleSwatch';
import { styles as marbleStyles } from './marble/styles';
import FoilText from './obsidianGold/FoilText';
import ObsidianBackground from './obsidianGold/ObsidianBackground';
import ObsidianFront from './obsidianGold/ObsidianFront';
import ObsidianSwatch from './obsidianGold/ObsidianSwatch';
import { styles as obsidianStyles } from './obsidianGold/styles';

/**
 * Themes by the value of `profile.theme`. `Background` fills both faces and `Front` lays out the
 * front. The QR side takes `styles.name`, `styles.caption` and the optional `NameLine` component.
 * `edgeColor` shows the card's thickness while it tilts.
 */
export const CARD_THEMES = {
  ivory: {
    label: 'Ivory Minimalist',
    shortLabel: 'Ivory',
    edgeColor: '#D5C8A9',
    styles: ivoryStyles,
    Background: IvoryBackground,
    Front: IvoryFront,
    Swatch: IvorySwatch,
  },
  obsidianGold: {
    label: 'Obsidian Gold',
    shortLabel: 'Obsidian',
    edgeColor: '#B8893A',
    styles: obsidianStyles,
    Background: ObsidianBackground,
    Front: ObsidianFront,
    NameLine: FoilText,
    Swatch: ObsidianSwatch,
  },
  emerald: {
    label: 'Modern Emerald',
    shortLabel: 'Emerald',
    edgeColor: '#34D399',
    styles: emeraldStyles,
    Background: EmeraldBackground,
    Front: EmeraldFront,
    Swatch: EmeraldSwatch,
  },
  cyberDark: {
    label: 'Cyber Dark',
    shortLabel: 'Cyber',
    edgeColor: '#818CF8',
    styles: cyberStyles,
    Background: CyberBackground,
    Front: CyberFront,
    Swatch: CyberSwatch,
  },
  marble: {
    label: 'Executive Marble',
    shortLabel: 'Marble',
    edgeColor: '#C9AA72',
    styles: marbleStyles,
    Background: MarbleBackground,
    Front: MarbleFront,
    Swatch: MarbleSwatch,
  },
};
