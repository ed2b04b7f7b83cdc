import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';
import { getInitials, hashText } from '../../utils/text';

const COLOR_NAMES = ['teal', 'pink', 'blue', 'green', 'violet', 'amber'];

/** A company's first letter on a tile, or a person's initials on a circle. */
const Monogram = ({ name, isPerson = false, size = 40 }) => {
  const { tagColors } = useTheme();
  const { fill, text } = tagColors[COLOR_NAMES[hashText(name) % COLOR_NAMES.length]];
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / (isPerson ? 2 : 4),
        backgroundColor: fill,
      }}
    >
      <AppText
        variant={isPerson ? 'subtitle' : 'header'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: text }}
      >
        {isPerson ? initials : [...initials][0]}
      </AppText>
    </View>
  );
};

export default Monogram;
