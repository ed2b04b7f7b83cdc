import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';

/** `color` names one of the theme's tag colors. */
const Badge = ({ text, color }) => {
  const palette = useTheme().tagColors[color];
  return (
    <View className="rounded-full px-2 py-0.5" style={{ backgroundColor: palette.fill }}>
      <AppText variant="tag" maxFontSizeMultiplier={1.4} style={{ color: palette.text }}>
        {text}
      </AppText>
    </View>
  );
};

export default Badge;
