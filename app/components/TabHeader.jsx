import { View } from 'react-native';
import AppText from './AppText';
import HeaderBar from './HeaderBar';

const TabHeader = ({ title, action, hasDivider, children }) => (
  <HeaderBar hasDivider={hasDivider}>
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4">
      <AppText variant="largeTitle" role="heading" numberOfLines={1} className="shrink">
        {title}
      </AppText>
      {action}
    </View>
    {children}
  </HeaderBar>
);

export default TabHeader;
