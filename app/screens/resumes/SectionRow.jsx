import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { joinNonEmpty } from '../../utils/text';

function getChevron(isOpen) {
  if (isOpen === undefined) return 'chevron-right';
  return isOpen ? 'chevron-up' : 'chevron-down';
}

/** A section's row. With `isOpen` it expands in place, and without it opens a screen. */
const SectionRow = ({ icon, iconColor, title, valueText, isOpen, onPress }) => (
  <Touchable
    label={joinNonEmpty([title, valueText], ', ')}
    aria-expanded={isOpen}
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-3 py-1.5 pl-4 pr-3"
  >
    <Icon name={icon} color={iconColor ?? (isOpen ? 'accent' : 'secondary')} />
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="rowTitle" className="shrink">
        {title}
      </AppText>
      <AppText variant="subtitle" color="secondary" numberOfLines={1} className="shrink">
        {valueText}
      </AppText>
    </View>
    <Icon name={getChevron(isOpen)} />
  </Touchable>
);

export default SectionRow;
