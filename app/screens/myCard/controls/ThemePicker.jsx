import { useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { CARD_THEMES } from '../themes';
import ThemeOption from './ThemeOption';

const MAX_SWATCH_SIZE = 54;
// The screen's margins and the surface's padding, then each option's ring and check mark.
const ROW_INSET = 48;
const OPTION_INSET = 12;

const ThemePicker = ({ selectedThemeId, monogram }) => {
  const { haptics } = useServices();
  const saveProfile = useAppStore((state) => state.saveProfile);
  const themeEntries = Object.entries(CARD_THEMES);
  const optionWidth = (useWindowDimensions().width - ROW_INSET) / themeEntries.length;

  const selectTheme = async (themeId) => {
    if (themeId === selectedThemeId) return;
    haptics.signalSelection();
    await saveProfile({ theme: themeId });
  };

  return (
    <Surface className="gap-1 px-2 pb-3 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2">
        <AppText weight="bold" role="heading">
          Theme
        </AppText>
        <AppText variant="subtitle" color="secondary">
          {CARD_THEMES[selectedThemeId].label}
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Theme" className="flex-row">
        {themeEntries.map(([themeId, theme]) => (
          <ThemeOption
            key={themeId}
            theme={theme}
            size={Math.min(MAX_SWATCH_SIZE, Math.floor(optionWidth - OPTION_INSET))}
            monogram={monogram}
            isSelected={themeId === selectedThemeId}
            onPress={() => selectTheme(themeId)}
          />
        ))}
      </View>
    </Surface>
  );
};

export default ThemePicker;
