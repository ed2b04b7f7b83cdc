import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TextField from '../../../components/form/TextField';

/** Takes a typed or pasted list. `newCount` is the number of skills that it would add. */
const SkillInput = ({ text, newCount, onChangeText, onAdd }) => (
  <View className="gap-1.5 pb-2 pr-2 pt-1">
    <View className="flex-row items-start gap-2">
      {/* A single-line field would turn the line breaks of a pasted list into spaces. */}
      <TextField
        aria-label="New skills"
        autoFocus
        value={text}
        onChangeText={onChangeText}
        lineCount={2}
        className="flex-1"
      />
      <Button
        label={newCount > 1 ? `Add ${newCount}` : 'Add'}
        aria-label="Add these skills"
        isDisabled={newCount === 0}
        onPress={onAdd}
      />
    </View>
    <AppText variant="metadata" color="secondary">
      {text.trim() && newCount === 0
        ? 'This group has these already.'
        : 'Type or paste a list. Commas and new lines split it.'}
    </AppText>
  </View>
);

export default SkillInput;
