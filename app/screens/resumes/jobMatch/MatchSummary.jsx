import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { useTheme } from '../../../theme/useTheme';
import { formatCount } from '../../../utils/text';

const STROKE_WIDTH = 5;

function describeMissingTerms(missingTerms) {
  if (missingTerms.length === 0) return 'Your resume has every key term.';
  const requiredCount = missingTerms.filter(({ isPreferred }) => !isPreferred).length;
  const count = requiredCount || missingTerms.length;
  const noun = requiredCount > 0 ? 'required term' : 'preferred term';
  return `${formatCount(count, noun)} ${count === 1 ? 'is' : 'are'} missing`;
}

/** A ring and two lines for a result of useJobMatch. `children` follow at the right. */
const MatchSummary = ({ match: { foundTerms, missingTerms, termCount }, size = 52, children }) => {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="items-center justify-center">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <Circle
            {...circle}
            stroke={colors.success}
            strokeDasharray={`${(circumference * foundTerms.length) / termCount} ${circumference}`}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        </Svg>
        <AppText variant="subtitle" weight="bold" allowFontScaling={false} className="absolute">
          {foundTerms.length}
        </AppText>
      </View>
      <View className="flex-1" aria-live="polite">
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {`${foundTerms.length} of ${formatCount(termCount, 'term')} match`}
        </AppText>
        <AppText variant="label" weight="regular" color="secondary" maxFontSizeMultiplier={1.4}>
          {describeMissingTerms(missingTerms)}
        </AppText>
      </View>
      {children}
    </View>
  );
};

export default MatchSummary;
