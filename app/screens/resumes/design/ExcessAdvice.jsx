import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DividedList from '../../../components/DividedList';
import IconButton from '../../../components/IconButton';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { suggestHighlightsToHide } from '../../../resumes/layout/fitResume';
import { formatCount } from '../../../utils/text';
import FitStatus from './FitStatus';

/** What to do about a resume that misses its page target. */
const ExcessAdvice = ({ resume, content, fittedResume, onChange }) => {
  const { showSuccess } = useOverlays();
  const setHighlightsHidden = useAppStore((state) => state.setHighlightsHidden);
  const suggestions = suggestHighlightsToHide(content, fittedResume);
  const nextStep = suggestions.length > 0 ? 'Try hiding these:' : 'Hide an entry in the editor.';

  const hideAll = async () => {
    const highlightIds = suggestions.map(({ id }) => id);
    await setHighlightsHidden(resume.id, highlightIds, true);
    showSuccess(`${formatCount(highlightIds.length, 'highlight')} hidden`, {
      label: 'Undo',
      onPress: () => setHighlightsHidden(resume.id, highlightIds, false),
    });
  };

  return (
    <>
      <ScrollView className="shrink grow-0">
        <FitStatus
          fittedResume={fittedResume}
          advice={`Text is already at ${fittedResume.design.textSize} pt. ${nextStep}`}
        />
        <DividedList inset={0}>
          {suggestions.map(({ id, text, lineCount }) => (
            <View key={id} className="flex-row items-center gap-2 py-1">
              <AppText variant="subtitle" numberOfLines={2} className="flex-1">
                {text}
              </AppText>
              <AppText variant="metadata" color="muted">
                {formatCount(lineCount, 'line')}
              </AppText>
              <IconButton
                icon="eye-outline"
                color="ink"
                label={`Hide ${text}`}
                onPress={() => setHighlightsHidden(resume.id, [id], true)}
                className="-ml-2"
              />
            </View>
          ))}
        </DividedList>
      </ScrollView>
      <View className="flex-row gap-2 pt-2">
        {resume.pageTarget === 1 && (
          <Button
            variant="secondary"
            size="compact"
            label="Fit to two pages"
            onPress={() => onChange({ pageTarget: 2 })}
            className="shrink grow"
          />
        )}
        {suggestions.length > 1 && (
          <Button
            variant="tonal"
            size="compact"
            label={`Hide all ${suggestions.length}`}
            onPress={hideAll}
            className="shrink grow"
          />
        )}
      </View>
    </>
  );
};

export default ExcessAdvice;
