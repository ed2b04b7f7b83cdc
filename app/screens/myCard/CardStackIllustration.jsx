import { useWindowDimensions, View } from 'react-native';

import { createBlankCard } from '../../records/ownCards';
import { useTheme } from '../../theme/useTheme';
import { CARD_RADIUS, CARD_WIDTH, FRONT_HEIGHT } from './card/dimensions';
import { getCardContent } from './card/cardContent';
import FrontFace from './card/FrontFace';
import { layOutFace } from './layout/layOutFace';
import { THEME_OPTIONS } from './themes';

const FULL_SIZE = 240;
const MAX_WINDOW_FRACTION = 0.3;
const EXAMPLE_FIELDS = {
  fullName: 'Your Name',
  jobTitle: 'Your title',
  company: 'Your company',
  phones: ['Phone'],
  emails: ['Email'],
  website: 'Website',
};
const CARDS = [
  { themeId: 'emerald', x: -6, y: -24, rotation: '-13deg', scale: 0.64 },
  { themeId: 'obsidianGold', x: 4, y: -3, rotation: '-4deg', scale: 0.64 },
  { themeId: 'ivory', x: 10, y: 31, rotation: '6deg', scale: 0.65 },
];

/** Three rotated cards over a circle, for the empty state. */
const CardStackIllustration = () => {
  const { shadows } = useTheme();
  const size = Math.min(FULL_SIZE, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const sizeRatio = size / FULL_SIZE;
  const content = getCardContent({ ...createBlankCard(), ...EXAMPLE_FIELDS });
  const renderFace = (theme) => (
    <FrontFace theme={theme} layout={layOutFace(theme.arrange, content)} />
  );
  return (
    <View aria-hidden className="rounded-full bg-accent-soft" style={{ width: size, height: size }}>
      {CARDS.map(({ themeId, x, y, rotation, scale }) => (
        <View
          key={themeId}
          className="absolute overflow-hidden"
          style={{
            left: (size - CARD_WIDTH) / 2 + x * sizeRatio,
            top: (size - FRONT_HEIGHT) / 2 + y * sizeRatio,
            borderRadius: CARD_RADIUS,
            boxShadow: shadows.floating,
            transform: [{ rotate: rotation }, { scale: scale * sizeRatio }],
          }}
        >
          {renderFace(THEME_OPTIONS[themeId].getTheme())}
        </View>
      ))}
    </View>
  );
};

export default CardStackIllustration;
