/** @jsxImportSource react */
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { createTagColorStyles } from '../../theme/createThemedStyles';
import { getInitials, hashText } from '../../utils/text';

const COLOR_NAMES = ['teal', 'pink', 'blue', 'green', 'violet', 'amber'];

const useStyles = createTagColorStyles(({ fill, text }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: fill },
  initials: { color: text },
}));

/** A company's first letter on a tile, or a person's initials on a circle. */
const Monogram = ({ name, isPerson = false, size = 40 }) => {
  const styles = useStyles(COLOR_NAMES[hashText(name) % COLOR_NAMES.length]);
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / (isPerson ? 2 : 4) }]}
    >
      <AppText
        variant={isPerson ? 'subtitle' : 'header'}
        weight="bold"
        allowFontScaling={false}
        style={styles.initials}
      >
        {isPerson ? initials : [...initials][0]}
      </AppText>
    </View>
  );
};

export default Monogram;
