import { useMemo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { matchJobPosting } from '../../../resumes/jobMatch/matchJobPosting';
import { foldText } from '../../../utils/text';
import TermGroup from './TermGroup';

const EXCERPT_LENGTH = 200;

const MatchResult = ({ resume, entries, onEditPosting }) => {
  const saveResumeEntry = useAppStore((state) => state.saveResumeEntry);
  const { confirm } = useOverlays();
  const { foundTerms, missingTerms } = useMemo(
    () => matchJobPosting(resume.jobPosting, resume, entries),
    [resume, entries],
  );

  const addSkill = async (term) => {
    const isConfirmed = await confirm({
      icon: 'star-four-points-outline',
      title: `Add “${term}” to Skills?`,
      confirmLabel: 'Add skill',
    });
    if (!isConfirmed) return;
    const hiddenSkill = entries.find(
      ({ section, heading }) => section === 'skill' && foldText(heading) === foldText(term),
    );
    const heading = term.replace(/^\p{Ll}(?!.*\p{Lu})/u, (letter) => letter.toUpperCase());
    await saveResumeEntry({
      resumeId: resume.id,
      section: 'skill',
      heading,
      ...hiddenSkill,
      hidden: false,
    });
  };

  return (
    <>
      <Surface className="flex-row items-center gap-2 py-3 pl-4 pr-2">
        <AppText variant="subtitle" numberOfLines={2} className="flex-1">
          {resume.jobPosting.trim().slice(0, EXCERPT_LENGTH)}
        </AppText>
        <Button
          variant="text"
          size="compact"
          icon="pencil-outline"
          label="Edit"
          aria-label="Edit posting"
          onPress={onEditPosting}
        />
      </Surface>
      {foundTerms.length + missingTerms.length === 0 ? (
        <Notice text="No key terms found. Paste the posting’s text with its requirements, not a link to it." />
      ) : (
        <>
          <TermGroup
            title={`Not in your resume · ${missingTerms.length}`}
            description={
              missingTerms.length > 0
                ? 'Work the ones you have into your highlights, or tap one to add it as a skill.'
                : 'Your resume has every key term.'
            }
          >
            {missingTerms.map((term) => (
              <Chip
                key={term}
                icon="plus"
                text={term}
                label={`Add ${term} to Skills`}
                onPress={() => addSkill(term)}
              />
            ))}
          </TermGroup>
          <TermGroup
            title={`In your resume · ${foundTerms.length}`}
            description={foundTerms.length === 0 && 'None yet. Hidden entries don’t count.'}
          >
            {foundTerms.map((term) => (
              <View
                key={term}
                className="my-1.5 min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full bg-success-soft px-3"
              >
                <Icon name="check" size={16} color="success" />
                <AppText variant="subtitle" weight="medium" color="success" className="shrink">
                  {term}
                </AppText>
              </View>
            ))}
          </TermGroup>
        </>
      )}
    </>
  );
};

export default MatchResult;
