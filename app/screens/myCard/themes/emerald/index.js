import { memo } from 'react';

import { arrangeEmerald } from './arrangeEmerald';
import EmeraldBackground from './EmeraldBackground';
import EmeraldFront from './EmeraldFront';
import { styles } from './styles';

/** @type {import('..').CardTheme} */
export const EMERALD_THEME = {
  id: 'emerald',
  edgeColor: '#34D399',
  styles,
  arrange: arrangeEmerald,
  Background: memo(EmeraldBackground),
  Front: EmeraldFront,
};
