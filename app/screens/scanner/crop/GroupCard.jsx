import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { getBoundingBox, interpolatePoint } from '../../../scanning/geometry';
import { clamp } from '../../../utils/numbers';

const TOGGLE_SIZE = 44;
const MARK_SIZE = 28;
// The checkbox leaves the middle of a small card free, where a tap must select and not drop it.
const MAX_TOGGLE_HEIGHT_FRACTION = 0.7;

/** The controls of one card among several: a tap on it selects it, and a checkbox drops it. */
const GroupCard = ({ number, card, isSelected, layout, onSelect, onToggle }) => {
  const { scale, left, top } = layout;
  const corners = card.corners.map(([x, y]) => [left + x * scale, top + y * scale]);
  const box = getBoundingBox(corners);
  const [toggleX, toggleY] = interpolatePoint(corners[0], corners[1], 0.5);
  const toggleHeight = clamp(MAX_TOGGLE_HEIGHT_FRACTION * box.height, MARK_SIZE, TOGGLE_SIZE);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Adjust card ${number}`}
        aria-selected={isSelected}
        onPress={onSelect}
        className="absolute items-center justify-center"
        style={{ left: box.x, top: box.y, width: box.width, height: box.height }}
      >
        {card.isDropped && (
          <View className="rounded-full bg-scrim-strong px-2.5 py-1">
            <AppText
              variant="tag"
              weight="medium"
              color="onDark"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              Dropped
            </AppText>
          </View>
        )}
      </Pressable>
      <Touchable
        role="checkbox"
        label={`Card ${number}`}
        aria-checked={!card.isDropped}
        onPress={onToggle}
        className="absolute z-10 items-center justify-center rounded-full"
        style={{
          left: toggleX - TOGGLE_SIZE / 2,
          top: toggleY - toggleHeight / 2,
          width: TOGGLE_SIZE,
          height: toggleHeight,
        }}
      >
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full border',
            card.isDropped ? 'border-on-dark bg-backdrop' : 'border-on-light bg-on-dark',
          )}
        >
          <Icon
            name={card.isDropped ? 'plus' : 'check-bold'}
            size={16}
            color={card.isDropped ? 'onDark' : 'onLight'}
          />
        </View>
      </Touchable>
    </>
  );
};

export default GroupCard;
