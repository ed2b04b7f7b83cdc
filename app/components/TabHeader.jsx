import { View } from 'react-native';
import AppText from './AppText';
import HeaderBar from './HeaderBar';

const TabHeader = ({ title, action, hasDivider, children }) => (
  <HeaderBar hasDivider={hasDivider}>
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4">
      <AppText
        variant="largeTitle"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {title}
      </AppText>
      {action}
    </View>
    {children}
  </HeaderBar>
);

export default TabHeader;
