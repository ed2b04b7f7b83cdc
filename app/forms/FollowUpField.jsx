import { View } from 'react-native';
import { getFollowUpChoices } from '../contacts/followUps';
import Chip from '../components/Chip';
import DateField from './DateField';

const FollowUpField = ({ value, onChange }) => (
  <View className="gap-0.5">
    <DateField allowsFuture label="Follow up on" value={value} onChange={onChange} />
    {!value && (
      <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
        {getFollowUpChoices().map(({ label, date }) => (
          <Chip key={label} text={label} onPress={() => onChange(date)} />
        ))}
      </View>
    )}
  </View>
);

export default FollowUpField;
