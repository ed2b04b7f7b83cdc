import { memo } from 'react';

import { arrangeMarble } from './arrangeMarble';
import MarbleBackground from './MarbleBackground';
import MarbleFront from './MarbleFront';
import { styles } from './styles';

/** @type {import('..').CardTheme} */
export const MARBLE_THEME = {
  id: 'marble',
  edgeColor: '#C9AA72',
  styles,
  arrange: arrangeMarble,
  Background: memo(MarbleBackground),
  Front: MarbleFront,
};
