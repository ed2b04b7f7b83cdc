import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';

/** `tone` names one of the theme's tag colors. */
const Badge = ({ text, tone }) => {
  const palette = useTheme().tagColors[tone];
  return (
    <View className="rounded-full px-2 py-0.5" style={{ backgroundColor: palette.fill }}>
      <AppText variant="tag" maxFontSizeMultiplier={1.4} style={{ color: palette.text }}>
        {text}
      </AppText>
    </View>
  );
};

export default Badge;
