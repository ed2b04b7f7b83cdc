import { memo } from 'react';
import { Text, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { findTermRanges } from '../../../resumes/jobMatch/matchJobPosting';
import { interFamilies } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { joinNonEmpty } from '../../../utils/text';

/** Returns `text` as children of a Text, with the posting's key terms in `style`. */
function markTerms(text, postingTerms, style) {
  const parts = [];
  let offset = 0;
  for (const [start, end] of findTermRanges(postingTerms, text)) {
    if (start < offset) continue;
    parts.push(
      text.slice(offset, start),
      <Text key={start} style={style}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return [...parts, text.slice(offset)];
}

/** An entry or a highlight. A press calls `onChange(id, hidden)`. */
const VisibilityRow = ({ id, text, subtitle, isEntry = false, hidden, postingTerms, onChange }) => {
  const { colors } = useTheme();
  const termStyle = {
    color: colors.success,
    backgroundColor: colors.successSoft,
    fontFamily: interFamilies.semibold,
  };
  return (
    <Touchable
      role="switch"
      label={joinNonEmpty([text, subtitle], ', ')}
      aria-checked={!hidden}
      onPress={() => onChange(id, !hidden)}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2.5"
    >
      <View className="flex-1">
        <AppText
          variant={isEntry ? 'body' : 'subtitle'}
          weight={isEntry ? 'semibold' : 'regular'}
          color={hidden ? 'muted' : 'ink'}
        >
          {postingTerms.keyTerms.length > 0 ? markTerms(text, postingTerms, termStyle) : text}
        </AppText>
        {Boolean(subtitle || hidden) && (
          <AppText variant={isEntry ? 'subtitle' : 'tag'} color={hidden ? 'muted' : 'secondary'}>
            {joinNonEmpty([subtitle, hidden && 'Hidden'], ' · ')}
          </AppText>
        )}
      </View>
      <Icon name={hidden ? 'eye-off-outline' : 'eye-outline'} color={hidden ? 'muted' : 'ink'} />
    </Touchable>
  );
};

export default memo(VisibilityRow);
