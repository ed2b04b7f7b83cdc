import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const DetailRow = ({ icon, title, text }) => (
  <View className="shrink grow flex-row gap-3 px-4 py-2.5">
    <Icon name={icon} size={20} color="muted" />
    <View className="flex-1">
      <AppText variant="subtitle" weight="semibold">
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText variant="subtitle" color="secondary" selectable>
          {text}
        </AppText>
      )}
    </View>
  </View>
);

export default DetailRow;
