import { memo } from 'react';

import { arrangeCyber } from './arrangeCyber';
import CyberBackground from './CyberBackground';
import CyberFront from './CyberFront';
import { styles } from './styles';

/** @type {import('..').CardTheme} */
export const CYBER_DARK_THEME = {
  id: 'cyberDark',
  edgeColor: '#818CF8',
  styles,
  arrange: arrangeCyber,
  Background: memo(CyberBackground),
  Front: CyberFront,
};
