import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';

/** A button when it has `onPress`, and otherwise plain text. */
const SettingsRow = ({ icon, tone, title, subtitle, onPress, children }) => {
  const content = (
    <View className="flex-row gap-3.5 px-4 py-3">
      {icon && (
        <View className="pt-[3px]">
          <IconBadge icon={icon} tone={tone} />
        </View>
      )}
      <View className="flex-1 gap-2.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="subtitle" color="secondary">
              {subtitle}
            </AppText>
          </View>
          {onPress && <Icon name="chevron-right" color="muted" />}
        </View>
        {children}
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress}>
      {content}
    </Touchable>
  );
};

export default SettingsRow;
