import { memo } from 'react';

import { arrangeIvory } from './arrangeIvory';
import IvoryBackground from './IvoryBackground';
import IvoryFront from './IvoryFront';
import { styles } from './styles';

/** @type {import('..').CardTheme} */
export const IVORY_THEME = {
  id: 'ivory',
  edgeColor: '#D5C8A9',
  styles,
  arrange: arrangeIvory,
  Background: memo(IvoryBackground),
  Front: IvoryFront,
};
