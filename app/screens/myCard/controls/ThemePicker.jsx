import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { getOwnCardId } from '../../../records/ownCards';
import { THEME_OPTIONS } from '../themes';
import ThemeOption from './ThemeOption';

const MAX_SWATCH_SIZE = 44;
// The screen's margins and the surface's padding, then each option's ring and check mark.
const ROW_INSET = 48;
const OPTION_INSET = 12;

const ThemePicker = ({ card, monogram, isCompact }) => {
  const { haptics } = useServices();
  const saveProfile = useAppStore((state) => state.saveProfile);
  const themeEntries = Object.entries(THEME_OPTIONS);
  const optionWidth = (useWindowDimensions().width - ROW_INSET) / themeEntries.length;

  const selectTheme = async (themeId) => {
    if (themeId === card.theme) return;
    haptics.signalSelection();
    await saveProfile({ theme: themeId }, { cardId: getOwnCardId(card) });
  };

  return (
    <Surface className={isCompact ? 'px-2 py-1' : 'px-2 py-2.5'}>
      <View role="radiogroup" aria-label="Theme" className="flex-row">
        {themeEntries.map(([themeId, theme]) => (
          <ThemeOption
            key={themeId}
            theme={theme}
            size={Math.min(MAX_SWATCH_SIZE, Math.floor(optionWidth - OPTION_INSET))}
            monogram={monogram}
            isSelected={themeId === card.theme}
            onPress={() => selectTheme(themeId)}
          />
        ))}
      </View>
    </Surface>
  );
};

export default memo(ThemePicker);
