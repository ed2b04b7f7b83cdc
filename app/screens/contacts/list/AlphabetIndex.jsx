import { useRef } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useServices } from '../../../hooks/useServices';
import { clamp } from '../../../utils/numbers';

const LETTER_HEIGHT = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The column of `letters` beside a list that is sorted by name. A tap or a drag selects one. */
const AlphabetIndex = ({ letters, onSelect }) => {
  const { haptics } = useServices();
  const heightRef = useRef(letters.length * LETTER_HEIGHT);
  const selectedIndexRef = useRef(-1);

  function selectIndex(index) {
    selectedIndexRef.current = clamp(index, 0, letters.length - 1);
    haptics.signalSelection();
    onSelect(letters[selectedIndexRef.current]);
  }

  const getTouchedIndex = ({ nativeEvent }) =>
    Math.floor((nativeEvent.locationY / heightRef.current) * letters.length);

  function followDrag(event) {
    const index = getTouchedIndex(event);
    if (index !== selectedIndexRef.current && letters[index]) selectIndex(index);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Jump to a letter"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndexRef.current + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => selectIndex(getTouchedIndex(event))}
      onResponderMove={followDrag}
      className="absolute right-0 top-3 max-h-[78%] w-11"
      style={{ height: letters.length * LETTER_HEIGHT }}
    >
      {/* A touch's location is relative to the innermost view that receives it. */}
      <View className="flex-1 items-end" style={{ pointerEvents: 'none' }}>
        {letters.map((letter) => (
          <View key={letter} className="w-6 flex-1 items-center justify-center">
            <AppText variant="tab" weight="semibold" color="accent" allowFontScaling={false}>
              {letter}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default AlphabetIndex;
