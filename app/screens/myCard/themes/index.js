import { memo } from 'react';

import { CYBER_DARK_THEME } from './cyberDark';
import CyberSwatch from './cyberDark/CyberSwatch';
import { EMERALD_THEME } from './emerald';
import EmeraldSwatch from './emerald/EmeraldSwatch';
import { IVORY_THEME } from './ivory';
import IvorySwatch from './ivory/IvorySwatch';
import { MARBLE_THEME } from './marble';
import MarbleSwatch from './marble/MarbleSwatch';
import { OBSIDIAN_GOLD_THEME } from './obsidianGold';
import ObsidianSwatch from './obsidianGold/ObsidianSwatch';

/**
 * @typedef {object} CardTheme
 * @property {string} id The value of `profile.theme`.
 * @property {string} edgeColor Shows the card's thickness while it tilts.
 * @property {object} styles Text styles, of which the QR side takes `name` and `caption`.
 * @property {Function} arrange Returns the Arrangement that `Front` draws.
 * @property {Function} Background Fills both faces.
 * @property {Function} Front
 * @property {Function} [NameLine] Draws the name on the QR side.
 */

/** By theme id. `getTheme` returns the CardTheme, so that only a shown theme's modules load. */
export const THEME_OPTIONS = {
  ivory: {
    label: 'Ivory Minimalist',
    shortLabel: 'Ivory',
    Swatch: memo(IvorySwatch),
    getTheme: () => IVORY_THEME,
  },
  obsidianGold: {
    label: 'Obsidian Gold',
    shortLabel: 'Obsidian',
    Swatch: memo(ObsidianSwatch),
    getTheme: () => OBSIDIAN_GOLD_THEME,
  },
  emerald: {
    label: 'Modern Emerald',
    shortLabel: 'Emerald',
    Swatch: memo(EmeraldSwatch),
    getTheme: () => EMERALD_THEME,
  },
  cyberDark: {
    label: 'Cyber Dark',
    shortLabel: 'Cyber',
    Swatch: memo(CyberSwatch),
    getTheme: () => CYBER_DARK_THEME,
  },
  marble: {
    label: 'Executive Marble',
    shortLabel: 'Marble',
    Swatch: memo(MarbleSwatch),
    getTheme: () => MARBLE_THEME,
  },
};
