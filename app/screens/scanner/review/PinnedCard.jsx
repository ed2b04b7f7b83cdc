import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Photo from '../../../components/Photo';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useServices } from '../../../hooks/useServices';
import CardZoom from './CardZoom';

const HEIGHTS = { regular: 120, smallPhone: 88, typing: 64 };
const SMALL_PHONE_HEIGHT = 640;
const SIDE_NAMES = ['Front', 'Back'];
const THUMBNAIL_STYLE = { width: 44, height: 26, borderRadius: 4 };

/**
 * The card above the form, zoomed to `focus`: { sideIndex, lineIndexes, reason }. A thumbnail calls
 * `onFocus` with its whole side. `sideButtons` holds the Button props of each side's action.
 */
const PinnedCard = ({ sides, focus, sideButtons, onFocus, onAddBack }) => {
  const { files } = useServices();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const isSmallPhone = useWindowDimensions().height < SMALL_PHONE_HEIGHT;
  const isNarrow = useIsNarrow();
  const { sideIndex, lineIndexes, reason } = focus;
  const sideButton = sideButtons[sideIndex];
  const restingHeight = isSmallPhone ? HEIGHTS.smallPhone : HEIGHTS.regular;
  // An unreadable line is already enlarged at its field.
  const restingZoom = reason === 'unreadableScript' ? 'card' : 'context';

  return (
    <View className={clsx('px-4', isTyping && 'pb-2')}>
      <CardZoom
        key={sideIndex}
        side={sides[sideIndex]}
        lineIndexes={lineIndexes}
        zoom={isTyping ? 'line' : restingZoom}
        height={isTyping ? HEIGHTS.typing : restingHeight}
        label={`${SIDE_NAMES[sideIndex]} of the card`}
      />
      {!isTyping && (
        <View className="flex-row items-center gap-1 py-0.5">
          {sides.map(({ cardImage }, index) => (
            <Touchable
              key={SIDE_NAMES[index]}
              label={`Show the whole ${SIDE_NAMES[index].toLowerCase()}`}
              aria-selected={index === sideIndex}
              onPress={() => onFocus({ sideIndex: index })}
              className="min-h-11 justify-center"
            >
              <View
                className={clsx(
                  'rounded-lg border-2 p-0.5',
                  index === sideIndex ? 'border-ink' : 'border-transparent',
                )}
              >
                <Photo source={files.getImageSource(cardImage.uri)} style={THUMBNAIL_STYLE} />
              </View>
            </Touchable>
          ))}
          {sides.length === 1 && (
            <Button
              label="Add back"
              icon="plus"
              variant="text"
              size="compact"
              onPress={onAddBack}
            />
          )}
          <View className="-mr-2 flex-1 items-end">
            {sideButton &&
              (isNarrow ? (
                <IconButton {...sideButton} />
              ) : (
                <Button variant="quiet" size="compact" {...sideButton} />
              ))}
          </View>
        </View>
      )}
    </View>
  );
};

export default PinnedCard;
