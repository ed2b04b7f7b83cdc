import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

/** `action` is a 44-point control at the end, which does not add to the height. */
const Notice = ({ icon = 'information-outline', text, action }) => {
  useAnnouncement(text);
  return (
    <View className="flex-row gap-2.5 rounded-button bg-warning-soft px-3 py-3">
      <Icon name={icon} size={20} color="warningText" />
      <AppText variant="subtitle" weight="medium" color="warningText" className="flex-1">
        {text}
      </AppText>
      {action && <View className="-my-3 -mr-2 justify-center">{action}</View>}
    </View>
  );
};

export default Notice;
