/** @jsxImportSource react */
import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native';
import { FIRST_DRAW_PROPS } from '../../../components/drawDistances';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import ResumeCard from './ResumeCard';
import { useResumeListActions } from './useResumeListActions';

const CONTENT_STYLE = { paddingTop: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
// This many cards fill about one screen, so FlashList's measuring passes would save no rendering.
const MAX_UNVIRTUALIZED_COUNT = 4;

const ResumeList = ({ resumes }) => {
  const { duplicateResume, confirmDeletion } = useResumeListActions();
  const renderResume = (resume, key) => (
    <ResumeCard
      key={key}
      resume={resume}
      onDuplicate={duplicateResume}
      onDelete={confirmDeletion}
    />
  );

  if (resumes.length <= MAX_UNVIRTUALIZED_COUNT) {
    return (
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        {resumes.map((resume) => renderResume(resume, resume.id))}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={resumes}
      renderItem={({ item }) => renderResume(item)}
      keyExtractor={({ id }) => id}
      overrideProps={FIRST_DRAW_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
};

export default ResumeList;
