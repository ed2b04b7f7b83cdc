import { memo, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import Notice from '../../../components/Notice';
import { toDraftPerson } from '../../../contacts/formSchemas';
import { updateExcludedValues } from '../../../contacts/sharedDetails';
import { describeOmissions } from '../card/cardContent';
import { CARD_WIDTH, FRONT_HEIGHT } from '../card/dimensions';
import FrontFace from '../card/FrontFace';
import ScaledFace from '../card/ScaledFace';
import { useCardFace } from '../card/useCardFace';

const TYPING_WIDTH = 210;
const HORIZONTAL_MARGIN = 20;
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;

const DraftFace = memo(function DraftFace({ baseCard, formValues, photoUri, logoUri }) {
  const { width, height } = useWindowDimensions();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const card = useMemo(() => {
    const person = toDraftPerson(formValues);
    return { ...baseCard, ...person, excludedValues: updateExcludedValues(baseCard, person) };
  }, [baseCard, formValues]);
  const { theme, frontLayout } = useCardFace(card, { photo: photoUri, logo: logoUri });
  const notice = describeOmissions(frontLayout.omittedFieldNames);
  const faceWidth = Math.min(
    isTyping ? TYPING_WIDTH : CARD_WIDTH,
    width - 2 * HORIZONTAL_MARGIN,
    (height * MAX_WINDOW_HEIGHT_FRACTION * CARD_WIDTH) / FRONT_HEIGHT,
  );

  return (
    <View className="gap-2.5 border-b border-divider bg-surface px-4 pb-3">
      <View className="self-center rounded-button border border-divider">
        <ScaledFace testID="live-card" width={faceWidth}>
          <FrontFace theme={theme} layout={frontLayout} />
        </ScaledFace>
      </View>
      {Boolean(notice) && !isTyping && <Notice text={notice} />}
    </View>
  );
});

/** `baseCard` with the values of the surrounding form. It redraws after the input has. */
const LiveCard = (props) => <DraftFace formValues={useDeferredValue(useWatch())} {...props} />;

export default LiveCard;
