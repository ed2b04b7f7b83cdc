import { ScrollView, View } from 'react-native';
import AppText from './AppText';

/** A centered explanation that fills the screen. `children` are its buttons. */
const EmptyState = ({ illustration, title, message, children }) => (
  <ScrollView
    className="flex-1"
    contentContainerClassName="grow items-center justify-center px-6 py-6"
  >
    {illustration}
    <AppText variant="headline" role="heading" className="mt-5 text-center">
      {title}
    </AppText>
    <AppText color="secondary" className="mt-2 text-center">
      {message}
    </AppText>
    {children && <View className="mt-7 w-full max-w-[260px] gap-3">{children}</View>}
  </ScrollView>
);

export default EmptyState;
