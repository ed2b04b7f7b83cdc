import { useDeferredValue } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { formatDayAndMonth } from '../../../utils/dates';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import { useJobMatch } from '../../resumes/jobMatch/useJobMatch';
import TemplateThumbnail from '../../resumes/TemplateThumbnail';

const THUMBNAIL_WIDTH = 60;

function describeLaterChange(storedResume, source) {
  if (!storedResume) return 'Your resume was deleted since.';
  return storedResume.updatedAt !== source.resume.updatedAt && 'Your resume has changed since.';
}

const SentDocuments = ({ application, storedResume, source, documents, onOpen }) => {
  const { resume, letter } = documents;
  const { termCounts } = application.sent;
  // Without stored counts, the posting is read after the screen's first frame.
  const posting = useDeferredValue(termCounts ? '' : application.jobPosting, '');
  const match = useJobMatch(posting, resume.resume, resume.entries);
  const { found, total } = termCounts ?? { found: match.foundTerms.length, total: match.termCount };
  const { applied } = application.statusDates;
  const title = applied ? `Sent ${formatDayAndMonth(applied)}` : 'Sent';
  const details = joinNonEmpty(
    [
      letter ? 'Letter and resume' : 'Resume',
      total > 0 && `${found} of ${formatCount(total, 'term')} matched`,
    ],
    '\n',
  );
  const note = [
    describeLaterChange(storedResume, source),
    'This copy stays exactly as you sent it.',
  ];

  return (
    <Surface>
      <Touchable
        label={`${title}, ${details}`}
        onPress={onOpen}
        className="flex-row items-center gap-1.5 p-3.5"
      >
        {letter && <TemplateThumbnail {...letter} width={THUMBNAIL_WIDTH} />}
        <TemplateThumbnail {...resume} width={THUMBNAIL_WIDTH} />
        <View className="flex-1 gap-0.5 pl-2">
          <View className="flex-row items-center gap-1">
            <Icon name="lock-outline" size={18} />
            <AppText variant="rowTitle" className="shrink">
              {title}
            </AppText>
          </View>
          <AppText variant="subtitle" color="secondary">
            {details}
          </AppText>
        </View>
      </Touchable>
      <AppText variant="subtitle" color="secondary" className="mx-3.5 border-t border-divider py-3">
        {joinNonEmpty(note, ' ')}
      </AppText>
    </Surface>
  );
};

export default SentDocuments;
