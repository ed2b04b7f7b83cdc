import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import CardImage from '../../../components/CardImage';
import Photo from '../../../components/Photo';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { useTheme } from '../../../theme/useTheme';

const SWEEP_DURATION_MS = 900;
const TITLE = 'Reading the card…';

/** The photo under a sweeping line, shown while recognition runs. `crop` is a crop layout. */
const ReadingCard = ({ source, crop }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ height: `${100 * progress.get()}%` }));
  const sweepLineStyle = {
    backgroundColor: colors.sweep,
    borderBottomWidth: 2,
    borderColor: colors.primary,
  };
  useAnnouncement(TITLE);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  return (
    <View className="flex-1 items-center justify-center px-6 pb-10">
      <CardImage source={crop ? null : source} size={crop?.size} maxHeight={260}>
        {crop && <Photo source={source} style={crop.photoStyle} />}
        {!isMotionReduced && <Animated.View style={[sweepLineStyle, sweepStyle]} />}
      </CardImage>
      <AppText variant="rowTitle" role="heading" className="mt-6 text-center">
        {TITLE}
      </AppText>
      <AppText variant="subtitle" color="secondary" className="text-center">
        This happens on your phone.
      </AppText>
    </View>
  );
};

export default ReadingCard;
