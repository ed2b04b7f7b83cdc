import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import TextField from '../../../components/form/TextField';
import { getFollowUpChoices } from '../../../contacts/followUps';
import Dialog from '../../../modals/Dialog';
import { useDatePicker } from '../../../modals/useDatePicker';
import { useTheme } from '../../../theme/useTheme';
import { formatShortDate } from '../../../utils/dates';
import { collapseWhitespace } from '../../../utils/text';

/** Answers { followUpOn, followUpNote }, or null. `step` holds those of the step to edit. */
const NextStepDialog = ({ message, step, onAnswer }) => {
  const { colors } = useTheme();
  const pickDate = useDatePicker();
  const [choices] = useState(getFollowUpChoices);
  const [note, setNote] = useState(step?.followUpNote ?? '');
  const [date, setDate] = useState(step?.followUpOn ?? choices[0].date);
  const isOtherDate = choices.every((choice) => choice.date !== date);
  const getChipProps = (isSelected) => ({
    'aria-selected': isSelected,
    palette: isSelected ? { fill: colors.ink, text: colors.surface } : undefined,
  });

  return (
    <Dialog
      title="Next step"
      message={message}
      onClose={() => onAnswer(null)}
      confirmButton={{
        label: 'Save',
        onPress: () => onAnswer({ followUpOn: date, followUpNote: collapseWhitespace(note) }),
      }}
    >
      <TextField
        aria-label="What to do"
        placeholder="Send the quote"
        value={note}
        onChangeText={setNote}
      />
      <View className="-my-1.5 flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Chip
            key={choice.date}
            text={choice.label}
            {...getChipProps(choice.date === date)}
            onPress={() => setDate(choice.date)}
          />
        ))}
        <Chip
          text={isOtherDate ? formatShortDate(date) : 'Pick a date'}
          label={isOtherDate ? `Pick a date, ${formatShortDate(date)}` : 'Pick a date'}
          icon="calendar-blank-outline"
          {...getChipProps(isOtherDate)}
          onPress={async () => setDate((await pickDate(date)) ?? date)}
        />
      </View>
      {Boolean(step?.followUpOn) && (
        <Button
          label="Remove next step"
          variant="text"
          size="compact"
          className="-mb-3"
          onPress={() => onAnswer({ followUpOn: null, followUpNote: '' })}
        />
      )}
    </Dialog>
  );
};

export default NextStepDialog;
