import { View } from 'react-native';
import AppText from '../components/AppText';
import CheckboxMark from '../components/CheckboxMark';
import Touchable from '../components/Touchable';
import { joinNonEmpty } from '../utils/text';

/** A ContactChange as a checkbox. */
const ChangeRow = ({ change, isAccepted, onToggle }) => {
  const caption = isAccepted ? change.acceptedCaption : change.refusedCaption;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAccepted}
      label={joinNonEmpty([change.label, change.text, caption], ', ')}
      onPress={onToggle}
      className="min-h-[54px] flex-row items-center gap-3 border-t border-divider py-2"
    >
      <View className="flex-1">
        <AppText variant="metadata" color="secondary">
          {change.label}
        </AppText>
        <AppText weight="medium" color={isAccepted ? 'ink' : 'secondary'} numberOfLines={6}>
          {change.text}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="metadata" color="secondary" numberOfLines={4}>
            {caption}
          </AppText>
        )}
      </View>
      <CheckboxMark isChecked={isAccepted} />
    </Touchable>
  );
};

export default ChangeRow;
