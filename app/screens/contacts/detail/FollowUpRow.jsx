import Button from '../../../components/Button';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { getFollowUpChoices, isFollowUpDue } from '../../../contacts/followUps';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useToday } from '../../../hooks/useToday';
import OptionDialog from '../../../modals/OptionDialog';
import { useDatePicker } from '../../../modals/useDatePicker';
import { formatLongDate } from '../../../utils/dates';
import DetailRow from './DetailRow';

const OTHER_DATE_OPTION = { value: 'other', label: 'Pick a date', icon: 'calendar-edit' };

const createOptions = () => [
  ...getFollowUpChoices().map(({ label, date }) => ({
    value: date,
    label,
    description: formatLongDate(date),
    icon: 'calendar-clock-outline',
  })),
  OTHER_DATE_OPTION,
];

function getTitle(contact, today) {
  if (!contact.followUpOn) return 'Set a follow-up';
  return isFollowUpDue(contact, today) ? 'Follow-up due' : 'Follow up on';
}

const FollowUpRow = ({ contact }) => {
  const pickDate = useDatePicker();
  const { showDialog } = useOverlays();
  const updateContact = useAppStore((state) => state.updateContact);
  const today = useToday();
  const title = getTitle(contact, today);
  const dateText = contact.followUpOn && formatLongDate(contact.followUpOn);

  const saveDate = (followUpOn) => updateContact(contact.id, { followUpOn });
  const chooseDate = async () => {
    const answer = await showDialog(OptionDialog, {
      title: 'Follow up when?',
      options: createOptions(),
    });
    const date = answer === OTHER_DATE_OPTION.value ? await pickDate(contact.followUpOn) : answer;
    if (date) await saveDate(date);
  };

  return (
    <Surface className="flex-row items-center">
      <Touchable
        label={dateText ? `${title} ${dateText}` : title}
        onPress={chooseDate}
        className="min-h-11 flex-1 flex-row items-center"
      >
        <DetailRow icon="calendar-clock-outline" title={title} text={dateText} />
      </Touchable>
      {Boolean(dateText) && (
        <Button
          label="Done"
          variant="tonal"
          size="small"
          className="mr-3"
          onPress={() => saveDate(null)}
        />
      )}
    </Surface>
  );
};

export default FollowUpRow;
