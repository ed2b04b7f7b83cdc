import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { createReminderEvent, getNextStepText } from '../../../contacts/followUps';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { formatDueDate } from '../../../utils/dates';
import NextStepDoneButton from './NextStepDoneButton';
import { useNextStepEditing } from './useNextStepEditing';

// Both states have one height, so that Done does not move a phone link under the finger.
const NextStepRow = ({ contact }) => {
  const { calendar } = useServices();
  const editNextStep = useNextStepEditing();
  const today = useToday();

  if (!contact.followUpOn) {
    return (
      <Surface>
        <Touchable
          label="Add a next step"
          onPress={() => editNextStep([contact])}
          className="min-h-14 flex-row items-center gap-3 px-4"
        >
          <Icon name="flag-outline" size={20} color="accent" />
          <AppText weight="semibold" color="accent" className="flex-1">
            Add a next step
          </AppText>
        </Touchable>
      </Surface>
    );
  }

  const isOverdue = contact.followUpOn < today;
  const caption = `${isOverdue ? 'Overdue' : 'Next step'} · ${formatDueDate(contact.followUpOn, today)}`;
  const addToCalendar = () =>
    calendar.openEventEditor(createReminderEvent(contact)).catch((cause) => {
      const message =
        'The calendar couldn’t open. Check that a calendar app is installed and allowed.';
      throw new Error(message, { cause });
    });

  return (
    <Surface className="flex-row items-center px-1">
      <NextStepDoneButton contact={contact} color="accent" />
      <Touchable
        label={`${caption}, ${getNextStepText(contact)}`}
        onPress={() => editNextStep([contact])}
        className="min-h-14 flex-1 justify-center py-2"
      >
        <View>
          <AppText variant="metadata" weight="medium" color={isOverdue ? 'dangerText' : 'accent'}>
            {caption}
          </AppText>
          <AppText weight="semibold">{getNextStepText(contact)}</AppText>
        </View>
      </Touchable>
      <IconButton icon="calendar-plus" label="Add to calendar" onPress={addToCalendar} />
    </Surface>
  );
};

export default NextStepRow;
