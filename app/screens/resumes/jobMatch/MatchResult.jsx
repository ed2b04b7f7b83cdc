import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Surface from '../../../components/Surface';
import MatchSummary from './MatchSummary';
import MissingTermChip from './MissingTermChip';
import TermGroup from './TermGroup';
import { useJobMatch } from './useJobMatch';
import { useSkillAddition } from './useSkillAddition';

const EXCERPT_LENGTH = 200;

const MatchResult = ({ resume, entries, onEditPosting }) => {
  const match = useJobMatch(resume.jobPosting, resume, entries);
  const addSkill = useSkillAddition(resume, entries);
  const { foundTerms, missingTerms, termCount, postingTerms } = match;

  const renderMissingTerms = (title, isPreferred) => {
    const terms = missingTerms.filter((term) => term.isPreferred === isPreferred);
    return (
      terms.length > 0 && (
        <TermGroup
          title={`${title}, not in your resume · ${terms.length}`}
          description={
            !isPreferred &&
            'Work the ones you have into your highlights, or tap one to add it as a skill.'
          }
        >
          {terms.map((term) => (
            <MissingTermChip key={term.key} term={term} onAdd={addSkill} />
          ))}
        </TermGroup>
      )
    );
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
      {termCount === 0 ? (
        <Notice text="No key terms found. Paste the posting’s text with its requirements, not a link to it." />
      ) : (
        <>
          <Surface className="p-4">
            <MatchSummary match={match} />
          </Surface>
          {renderMissingTerms('Required', false)}
          {renderMissingTerms('Preferred', true)}
          <TermGroup
            title={`In your resume · ${foundTerms.length}`}
            description={foundTerms.length === 0 && 'None yet. Hidden entries don’t count.'}
          >
            {foundTerms.map(({ key, text }) => (
              <View
                key={key}
                className="my-1.5 min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full bg-success-soft px-3"
              >
                <Icon name="check" size={16} color="success" />
                <AppText variant="subtitle" weight="medium" color="success" className="shrink">
                  {text}
                </AppText>
              </View>
            ))}
          </TermGroup>
        </>
      )}
      {postingTerms.uncountedTerms.length > 0 && (
        <TermGroup
          title={`Also in the posting, not counted · ${postingTerms.uncountedTerms.length}`}
          description={postingTerms.uncountedTerms.join(' · ')}
        />
      )}
    </>
  );
};

export default MatchResult;
