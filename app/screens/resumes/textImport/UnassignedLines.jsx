import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DividedList from '../../../components/DividedList';
import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';

const UnassignedLines = ({ lines, onAssign }) => (
  <Surface>
    <View className="flex-row gap-3 bg-warning-soft px-4 py-3">
      <Icon name="help-circle-outline" color="warningText" />
      <View className="flex-1">
        <AppText variant="rowTitle" role="heading" color="warningText">
          {lines.length === 1
            ? 'Where does this line go?'
            : `Where do these ${lines.length} lines go?`}
        </AppText>
        <AppText variant="subtitle" color="warningText">
          What you skip is kept in a hidden section called Unassigned text.
        </AppText>
      </View>
    </View>
    <DividedList inset={16}>
      {lines.map((line, index) => (
        <View key={`${index} ${line}`} className="flex-row items-center gap-3 py-2 pl-4 pr-3">
          <AppText variant="subtitle" className="flex-1">
            {line}
          </AppText>
          <Button
            variant="tonal"
            size="small"
            label="Add to…"
            aria-label={`Add ${line} to a section`}
            onPress={() => onAssign(index)}
          />
        </View>
      ))}
    </DividedList>
  </Surface>
);

export default UnassignedLines;
