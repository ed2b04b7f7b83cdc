import { ScrollView, useWindowDimensions, View } from 'react-native';
import AppText from './AppText';

// Above this font scale the illustration would push the buttons off the screen.
const MAX_ILLUSTRATED_FONT_SCALE = 1.5;
const BUTTON_WIDTH = 260;

/** A centered explanation that fills the screen. `children` are its buttons. */
const EmptyState = ({ illustration, title, message, children }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-6 py-6"
    >
      {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && illustration}
      <AppText variant="headline" role="heading" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="mt-2 text-center">
        {message}
      </AppText>
      {children && (
        <View
          className="mt-7 w-full gap-3"
          style={{ maxWidth: BUTTON_WIDTH * Math.max(1, fontScale) }}
        >
          {children}
        </View>
      )}
    </ScrollView>
  );
};

export default EmptyState;
