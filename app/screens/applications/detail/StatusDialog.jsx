import { useState } from 'react';
import DateField from '../../../forms/DateField';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import Dialog from '../../../modals/Dialog';
import { hasLetter } from '../../../resumes/applications/coverLetter';
import { impliesSent } from '../../../resumes/applications/statuses';
import { getPaperSize } from '../../../resumes/paperSizes';
import { getToday } from '../../../utils/dates';

const TITLES = {
  saved: 'Mark as saved?',
  applied: 'Mark as applied?',
  interview: 'Mark as interviewing?',
  offer: 'Got an offer?',
  closed: 'Close this application?',
};

function describeEffect(application, status) {
  if (application.sent && status === 'saved') {
    return 'Deckle lets go of the copy that you sent, and you can tailor the resume again.';
  }
  if (application.sent || !impliesSent(status)) return '';
  return hasLetter(application)
    ? 'Deckle keeps the letter and resume exactly as they are now.'
    : 'Deckle keeps the resume exactly as it is now.';
}

/** Answers true once `status` is stored. */
const StatusDialog = ({ application, status, cancelLabel, onAnswer }) => {
  const setApplicationStatus = useAppStore((state) => state.setApplicationStatus);
  const { device } = useServices();
  const [date, setDate] = useState(application.statusDates[status] ?? getToday);

  const saveStatus = async () => {
    const paperSize = getPaperSize({}, device.getRegionCode());
    await setApplicationStatus(application.id, { status, date, paperSize });
    onAnswer(true);
  };

  return (
    <Dialog
      title={status === application.status ? 'Change the date' : TITLES[status]}
      message={describeEffect(application, status)}
      cancelLabel={cancelLabel}
      onClose={() => onAnswer(false)}
      confirmButton={{
        label: 'Confirm',
        variant: application.sent && status === 'saved' ? 'destructive' : 'primary',
        onPress: saveStatus,
      }}
    >
      <DateField
        label="Date"
        value={date}
        onChange={setDate}
        isClearable={false}
        allowsFuture={status === 'interview'}
      />
    </Dialog>
  );
};

export default StatusDialog;
