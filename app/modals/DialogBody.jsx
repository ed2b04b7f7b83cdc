import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Icon from '../components/Icon';

// An overflow below this height is only padding.
const MIN_HIDDEN_HEIGHT = 8;

/** A dialog's scrolling content. A marker on its bottom edge shows while more lies below. */
const DialogBody = ({ children }) => {
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  const updateMetrics = (changes) => {
    const { contentHeight, viewportHeight, offset } = Object.assign(metricsRef.current, changes);
    setHasMoreBelow(contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT);
  };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-4 px-5 pb-1 pt-6"
        scrollEventThrottle={16}
        onLayout={(event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={(event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <View
          testID="more-below"
          className="pointer-events-none -mb-px h-px items-center justify-center bg-outline"
        >
          <View className="h-5 w-9 items-center justify-center rounded-full border border-outline bg-surface-raised">
            <Icon name="chevron-down" size={18} />
          </View>
        </View>
      )}
    </>
  );
};

export default DialogBody;
