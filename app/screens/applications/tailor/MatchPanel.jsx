import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import MatchSummary from '../../resumes/jobMatch/MatchSummary';
import MissingTermChip from '../../resumes/jobMatch/MissingTermChip';
import Badge from '../Badge';

const TermRow = ({ label, terms, onAdd }) =>
  terms.length > 0 && (
    <View className="flex-row items-center pl-4">
      <AppText
        variant="label"
        color="secondary"
        maxFontSizeMultiplier={1.3}
        className="min-w-[72px] shrink-0 pr-2"
      >
        {label}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pr-4"
      >
        {terms.map((term) => (
          <MissingTermChip key={term.key} term={term} onAdd={onAdd} />
        ))}
      </ScrollView>
    </View>
  );

/** The live match, with the change since the screen opened and the terms that are missing. */
const MatchPanel = ({ match, onAddSkill }) => {
  const { foundTerms, missingTerms } = match;
  const [initialCount] = useState(foundTerms.length);
  return (
    <View className="pb-1.5">
      <View className="px-4 pb-1.5">
        <MatchSummary match={match}>
          {foundTerms.length !== initialCount && (
            <Badge
              text={`Was ${initialCount}`}
              tone={foundTerms.length > initialCount ? 'green' : 'amber'}
            />
          )}
        </MatchSummary>
      </View>
      <TermRow
        label="Required"
        terms={missingTerms.filter((term) => !term.isPreferred)}
        onAdd={onAddSkill}
      />
      <TermRow
        label="Preferred"
        terms={missingTerms.filter((term) => term.isPreferred)}
        onAdd={onAddSkill}
      />
    </View>
  );
};

export default MatchPanel;
