import { memo } from 'react';

import { arrangeCyber } from './cyberDark/arrangeCyber';
import CyberBackground from './cyberDark/CyberBackground';
import CyberFront from './cyberDark/CyberFront';
import CyberSwatch from './cyberDark/CyberSwatch';
import { styles as cyberStyles } from './cyberDark/styles';
import { arrangeEmerald } from './emerald/arrangeEmerald';
import EmeraldBackground from './emerald/EmeraldBackground';
import EmeraldFront from './emerald/EmeraldFront';
import EmeraldSwatch from './emerald/EmeraldSwatch';
import { styles as emeraldStyles } from './emerald/styles';
import { arrangeIvory } from './ivory/arrangeIvory';
import IvoryBackground from './ivory/IvoryBackground';
import IvoryFront from './ivory/IvoryFront';
import IvorySwatch from './ivory/IvorySwatch';
import { styles as ivoryStyles } from './ivory/styles';
import { arrangeMarble } from './marble/arrangeMarble';
import MarbleBackground from './marble/MarbleBackground';
import MarbleFront from './marble/MarbleFront';
import MarbleSwatch from './marble/MarbleSwatch';
import { styles as marbleStyles } from './marble/styles';
import { arrangeObsidian } from './obsidianGold/arrangeObsidian';
import FoilText from './obsidianGold/FoilText';
import ObsidianBackground from './obsidianGold/ObsidianBackground';
import ObsidianFront from './obsidianGold/ObsidianFront';
import ObsidianSwatch from './obsidianGold/ObsidianSwatch';
import { styles as obsidianStyles } from './obsidianGold/styles';

/**
 * Themes by the value of `profile.theme`. `Background` fills both faces and `Front` draws the
 * front from the Arrangement of `arrange`.
 * The QR side takes `styles.name`, `styles.caption` and the optional `NameLine` component.
 * `edgeColor` shows the card's thickness while it tilts.
 */
export const CARD_THEMES = {
  ivory: {
    label: 'Ivory Minimalist',
    shortLabel: 'Ivory',
    edgeColor: '#D5C8A9',
    styles: ivoryStyles,
    arrange: arrangeIvory,
    Background: memo(IvoryBackground),
    Front: IvoryFront,
    Swatch: memo(IvorySwatch),
  },
  obsidianGold: {
    label: 'Obsidian Gold',
    shortLabel: 'Obsidian',
    edgeColor: '#B8893A',
    styles: obsidianStyles,
    arrange: arrangeObsidian,
    Background: memo(ObsidianBackground),
    Front: ObsidianFront,
    NameLine: FoilText,
    Swatch: memo(ObsidianSwatch),
  },
  emerald: {
    label: 'Modern Emerald',
    shortLabel: 'Emerald',
    edgeColor: '#34D399',
    styles: emeraldStyles,
    arrange: arrangeEmerald,
    Background: memo(EmeraldBackground),
    Front: EmeraldFront,
    Swatch: memo(EmeraldSwatch),
  },
  cyberDark: {
    label: 'Cyber Dark',
    shortLabel: 'Cyber',
    edgeColor: '#818CF8',
    styles: cyberStyles,
    arrange: arrangeCyber,
    Background: memo(CyberBackground),
    Front: CyberFront,
    Swatch: memo(CyberSwatch),
  },
  marble: {
    label: 'Executive Marble',
    shortLabel: 'Marble',
    edgeColor: '#C9AA72',
    styles: marbleStyles,
    arrange: arrangeMarble,
    Background: memo(MarbleBackground),
    Front: MarbleFront,
    Swatch: memo(MarbleSwatch),
  },
};
