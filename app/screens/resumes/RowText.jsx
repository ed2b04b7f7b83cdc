import { View } from 'react-native';
import AppText from '../../components/AppText';

const RowText = ({ title, subtitle, isMuted = false }) => (
  <View className="flex-1">
    <AppText weight="semibold" color={isMuted ? 'muted' : 'ink'} numberOfLines={3}>
      {title}
    </AppText>
    {Boolean(subtitle) && (
      <AppText variant="subtitle" color={isMuted ? 'muted' : 'secondary'} numberOfLines={2}>
        {subtitle}
      </AppText>
    )}
  </View>
);

export default RowText;
