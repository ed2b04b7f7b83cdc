import { clsx } from 'clsx';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { getOwnCardId, getOwnCardLabel } from '../../../records/ownCards';
import { getCardContent } from '../card/cardContent';
import { THEME_OPTIONS } from '../themes';

const SWATCH_SIZE = 24;
// Swatches are drawn for the theme picker, so a chip scales one down.
const DRAWN_SWATCH_SIZE = 44;
const SWATCH_STYLE = {
  width: DRAWN_SWATCH_SIZE,
  height: DRAWN_SWATCH_SIZE,
  transform: [{ scale: SWATCH_SIZE / DRAWN_SWATCH_SIZE }],
};
// The scroll position leaves this much of the previous chip visible.
const SCROLL_MARGIN = 56;

/** One chip for each own card. `onSelect` receives a card's id. */
const CardChips = ({ cards, selectedCard, onSelect }) => {
  const scrollRef = useRef(null);
  const revealChip = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN) });

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
      <View role="tablist" aria-label="Your cards" className="flex-row gap-2 px-4 pb-1.5">
        {cards.map((card) => {
          const { Swatch } = THEME_OPTIONS[card.theme];
          const isSelected = card === selectedCard;
          return (
            <Touchable
              // The key remounts a newly selected chip, which then reports its position.
              key={`${getOwnCardId(card)}:${isSelected}`}
              role="tab"
              label={getOwnCardLabel(card)}
              aria-selected={isSelected}
              android_ripple={null}
              onPress={() => onSelect(getOwnCardId(card))}
              onLayout={isSelected ? revealChip : undefined}
              className="min-h-11 justify-center"
            >
              <View
                className={clsx(
                  'min-h-9 max-w-48 flex-row items-center gap-2 rounded-full pl-1.5 pr-3.5',
                  isSelected ? 'bg-ink' : 'bg-background',
                )}
              >
                <View
                  aria-hidden
                  className="h-6 w-6 items-center justify-center overflow-hidden rounded-full"
                >
                  <View className="items-center justify-center" style={SWATCH_STYLE}>
                    <Swatch size={DRAWN_SWATCH_SIZE} monogram={getCardContent(card).monogram} />
                  </View>
                </View>
                <AppText
                  variant="subtitle"
                  weight="semibold"
                  color={isSelected ? 'surface' : 'ink'}
                  numberOfLines={1}
                  className="shrink"
                >
                  {getOwnCardLabel(card)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};

export default CardChips;
