/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import GroupedRow from '../../../components/GroupedRow';
import { getDaysUntilDue } from '../../../resumes/applications/statuses';
import { formatDayAndMonth, formatDueDate } from '../../../utils/dates';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import Badge from '../Badge';
import { getCompanyName } from '../describeApplications';
import ListRow, { ROW_TEXT_INSET } from '../ListRow';
import Monogram from '../Monogram';

const styles = StyleSheet.create({ trailing: { maxWidth: '36%', alignItems: 'flex-end', gap: 4 } });

/** Returns { text, tone } for the date of the next step. Only a step that is due has a tone. */
function describeDueDate(application, today) {
  const dayCount = getDaysUntilDue(application, today);
  if (dayCount === null) return { text: '' };
  if (dayCount < 0) return { text: `${formatCount(-dayCount, 'day')} late`, tone: 'red' };
  return { text: formatDueDate(application.nextStepOn, today), tone: dayCount === 0 && 'amber' };
}

function describeProgress({ status, statusDates, nextStep }) {
  if (status === 'closed')
    return statusDates.closed && `Closed ${formatDayAndMonth(statusDates.closed)}`;
  return nextStep || (statusDates.applied && `Sent ${formatDayAndMonth(statusDates.applied)}`);
}

const ApplicationRow = ({ application, today, isFirst, isLast, onOpen }) => {
  const company = getCompanyName(application);
  const dueDate = describeDueDate(application, today);
  const progress = describeProgress(application);
  return (
    <GroupedRow
      Container={ListRow}
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={ROW_TEXT_INSET}
      leading={<Monogram name={company} />}
      title={company}
      subtitle={application.role}
      label={joinNonEmpty([company, application.role, progress, dueDate.text], ', ')}
      onPress={() => onOpen(application.id)}
      trailing={
        <View style={styles.trailing}>
          {dueDate.tone ? (
            <Badge {...dueDate} />
          ) : (
            Boolean(dueDate.text) && (
              <AppText variant="tag" maxFontSizeMultiplier={1.4}>
                {dueDate.text}
              </AppText>
            )
          )}
          {Boolean(progress) && (
            <AppText
              variant="metadata"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {progress}
            </AppText>
          )}
        </View>
      }
    />
  );
};

export default memo(ApplicationRow);
