import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const Notice = ({ icon = 'information-outline', text }) => {
  useAnnouncement(text);
  return (
    <View className="flex-row gap-2.5 rounded-button bg-warning-soft px-3 py-3">
      <Icon name={icon} size={20} color="warningText" />
      <AppText variant="subtitle" weight="medium" color="warningText" className="flex-1">
        {text}
      </AppText>
    </View>
  );
};

export default Notice;
