/** @jsxImportSource react */
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { createTagColorStyles } from '../../theme/createThemedStyles';

const useStyles = createTagColorStyles(({ fill, text }) => ({
  badge: { borderRadius: 9999, paddingHorizontal: 8, paddingVertical: 2, backgroundColor: fill },
  text: { color: text },
}));

/** `tone` names one of the theme's tag colors. */
const Badge = ({ text, tone }) => {
  const styles = useStyles(tone);
  return (
    <View style={styles.badge}>
      <AppText variant="tag" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

export default Badge;
