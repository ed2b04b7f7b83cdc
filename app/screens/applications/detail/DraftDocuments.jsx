import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import DividedList from '../../../components/DividedList';
import IconBadge from '../../../components/IconBadge';
import Surface from '../../../components/Surface';
import { countDifferences } from '../../../resumes/applications/tailoring';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import { getDisplayTitle } from '../../resumes/getDisplayTitle';
import MatchSummary from '../../resumes/jobMatch/MatchSummary';
import { useJobMatch } from '../../resumes/jobMatch/useJobMatch';
import TemplateThumbnail from '../../resumes/TemplateThumbnail';
import ListRow, { ROW_TEXT_INSET } from '../ListRow';

const THUMBNAIL_WIDTH = 30;

const Thumbnail = ({ document }) => (
  <View className="w-10 items-center">
    {document ? (
      <TemplateThumbnail {...document} width={THUMBNAIL_WIDTH} />
    ) : (
      <IconBadge icon="plus" />
    )}
  </View>
);

function describeLetter({ recipient }, document) {
  if (!document) return 'Not written yet';
  return recipient.trim() && `To ${recipient.trim().split('\n')[0]}`;
}

/** The match, the resume and the letter of an unsent application. */
const DraftDocuments = ({ application, storedResume, source, documents }) => {
  const navigation = useNavigation();
  // The posting is read after the screen's first frame.
  const posting = useDeferredValue(application.jobPosting, '');
  const isMatchPending = posting === '' && application.jobPosting !== '';
  const match = useJobMatch(posting, documents.resume.resume, documents.resume.entries);
  const openScreen = (name) => navigation.navigate(name, { applicationId: application.id });
  const differenceCount = countDifferences(application, source);
  const resumeTexts = [
    `${storedResume ? '' : 'Copy of '}${getDisplayTitle(source.resume)}`,
    differenceCount > 0 && formatCount(differenceCount, 'change'),
  ];

  return (
    <Surface>
      <DividedList inset={ROW_TEXT_INSET}>
        {isMatchPending && <View className="h-16" />}
        {match.termCount > 0 && (
          <View className="min-h-16 justify-center px-3.5 py-2.5">
            <MatchSummary match={match} size={40}>
              <Button
                variant="tonal"
                size="small"
                label="Tailor"
                onPress={() => openScreen('ApplicationTailor')}
              />
            </MatchSummary>
          </View>
        )}
        <ListRow
          leading={<Thumbnail document={documents.resume} />}
          title="Resume"
          subtitle={joinNonEmpty(resumeTexts, ' · ')}
          onPress={() => openScreen('ApplicationTailor')}
        />
        <ListRow
          leading={<Thumbnail document={documents.letter} />}
          title="Cover letter"
          subtitle={describeLetter(application.coverLetter, documents.letter)}
          onPress={() => openScreen('CoverLetter')}
        />
      </DividedList>
    </Surface>
  );
};

export default DraftDocuments;
