import { View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import DividedList from '../components/DividedList';
import { getDisplayName } from '../contacts/displayName';
import Dialog from './Dialog';

/** Shows what an update of `contact` would change. Answers 'update', 'keepBoth' or null. */
const DuplicateDialog = ({ contact, differences, onAnswer }) => (
  <Dialog
    icon="account-multiple-outline"
    title={`You already have ${getDisplayName(contact)}`}
    message={
      differences.length > 0
        ? 'Updating makes these changes. Details it replaces move to the notes.'
        : 'There is nothing new in these details.'
    }
    onClose={() => onAnswer(null)}
    actions={
      <View className="gap-2.5">
        <Button label="Update existing" onPress={() => onAnswer('update')} />
        <View className="flex-row gap-2.5">
          <Button
            label="Cancel"
            variant="secondary"
            className="flex-1"
            onPress={() => onAnswer(null)}
          />
          <Button
            label="Keep both"
            variant="secondary"
            className="flex-1"
            onPress={() => onAnswer('keepBoth')}
          />
        </View>
      </View>
    }
  >
    {differences.length > 0 && (
      <View className="rounded-button bg-background">
        <DividedList inset={12}>
          {differences.map(({ label, before, after }) => (
            <View key={`${label} ${after}`} accessible className="flex-row gap-3 px-3 py-2">
              <AppText variant="label" color="secondary" className="w-[72px] pt-px">
                {label}
              </AppText>
              <View className="flex-1">
                {Boolean(before) && (
                  <AppText
                    variant="subtitle"
                    color="secondary"
                    aria-label={`Was ${before}`}
                    className="line-through"
                  >
                    {before}
                  </AppText>
                )}
                <AppText variant="subtitle" weight="medium">
                  {after}
                </AppText>
              </View>
            </View>
          ))}
        </DividedList>
      </View>
    )}
  </Dialog>
);

export default DuplicateDialog;
