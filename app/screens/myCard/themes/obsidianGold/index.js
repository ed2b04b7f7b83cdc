import { memo } from 'react';

import { arrangeObsidian } from './arrangeObsidian';
import FoilText from './FoilText';
import ObsidianBackground from './ObsidianBackground';
import ObsidianFront from './ObsidianFront';
import { styles } from './styles';

/** @type {import('..').CardTheme} */
export const OBSIDIAN_GOLD_THEME = {
  id: 'obsidianGold',
  edgeColor: '#B8893A',
  styles,
  arrange: arrangeObsidian,
  Background: memo(ObsidianBackground),
  Front: ObsidianFront,
  NameLine: FoilText,
};
