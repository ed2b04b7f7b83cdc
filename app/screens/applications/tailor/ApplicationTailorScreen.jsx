import { useCallback } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import DividedList from '../../../components/DividedList';
import Footer from '../../../components/Footer';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import StackHeader from '../../../components/StackHeader';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { getSectionEntries, getSections } from '../../../resumes/sections';
import { getDisplayTitle } from '../../resumes/getDisplayTitle';
import { useJobMatch } from '../../resumes/jobMatch/useJobMatch';
import { useSkillAddition } from '../../resumes/jobMatch/useSkillAddition';
import SectionRow from '../../resumes/SectionRow';
import { getCompanyName } from '../describeApplications';
import { useApplication } from '../useApplication';
import { useDocumentActions } from '../useDocumentActions';
import MatchPanel from './MatchPanel';
import TailorSection from './TailorSection';

function describeSkillAddition(storedResume) {
  return storedResume
    ? `It goes into ${getDisplayTitle(storedResume)} and every unsent application that uses it.`
    : 'It goes into this application’s copy of the resume.';
}

const ApplicationTailorScreen = ({ navigation, route }) => {
  const { applicationId } = route.params;
  const state = useApplication(applicationId);
  const { application, storedResume, source, documents } = state;
  const { resume, entries } = documents.resume;
  const setItemHidden = useAppStore((store) => store.setApplicationItemHidden);
  const match = useJobMatch(application.jobPosting, resume, entries);
  const saveApplicationEntry = useAppStore((store) => store.saveApplicationEntry);
  const addResumeSkill = useSkillAddition(
    source.resume,
    source.entries,
    storedResume ? undefined : (values) => saveApplicationEntry(applicationId, values),
  );
  const { openPreview, openShareDialog } = useDocumentActions(state);
  const goBack = useGoBack();

  const openScreen = (name) => navigation.navigate(name, { applicationId });
  const changeVisibility = useCallback(
    (itemId, hidden) => setItemHidden(applicationId, itemId, hidden),
    [applicationId, setItemHidden],
  );
  const addSkill = async (term) => {
    const skill = await addResumeSkill(term, describeSkillAddition(storedResume));
    return skill && changeVisibility(skill.id, false);
  };

  return (
    <Screen>
      <StackHeader
        title={getCompanyName(application)}
        actions={
          <Button
            variant="text"
            size="compact"
            label="Preview"
            onPress={() => openPreview('resume')}
            className="-mr-2"
          />
        }
      >
        {match.termCount > 0 && <MatchPanel match={match} onAddSkill={addSkill} />}
      </StackHeader>
      <ScrollArea hasInputs={false} isAboveBar>
        <AppText variant="label" weight="regular" color="secondary" className="px-1">
          What you hide or edit changes only this application.
        </AppText>
        <Surface>
          <DividedList inset={50}>
            {match.termCount === 0 && (
              <SectionRow
                icon="target"
                title="Paste the posting"
                onPress={() => openScreen('ApplicationEdit')}
              />
            )}
            <SectionRow
              icon="text-short"
              title="Headline and summary"
              valueText={(application.headline ?? application.summary) === null ? null : 'Edited'}
              onPress={() => openScreen('ApplicationSummary')}
            />
            <SectionRow
              icon="swap-vertical"
              title="Section order"
              valueText={application.sectionIds && 'Edited'}
              onPress={() => openScreen('ApplicationSections')}
            />
            <SectionRow
              icon="email-outline"
              title="Cover letter"
              valueText={documents.letter ? 'Written' : 'Optional'}
              onPress={() => openScreen('CoverLetter')}
            />
          </DividedList>
        </Surface>
        {getSections(resume, entries).map((section) => (
          <TailorSection
            key={section.id}
            section={section}
            entries={getSectionEntries(entries, section.id)}
            postingTerms={match.postingTerms}
            onChange={changeVisibility}
          />
        ))}
        {match.postingTerms.uncountedTerms.length > 0 && (
          <AppText variant="label" weight="regular" color="secondary" className="px-1">
            {`Also in the posting, not counted: ${match.postingTerms.uncountedTerms.join(' · ')}`}
          </AppText>
        )}
      </ScrollArea>
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label="Done" onPress={goBack} />
          <Button icon="export-variant" label="Share" onPress={openShareDialog} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

export default ApplicationTailorScreen;
