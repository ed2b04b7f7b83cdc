import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const EffectRow = ({ effect: { icon, color, title, detail } }) => (
  <View accessible className="flex-row gap-2.5">
    <Icon name={icon} size={20} color={color} />
    <View className="flex-1">
      <AppText variant="subtitle" weight="semibold">
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="metadata" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  </View>
);

export default EffectRow;
