import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { describeFlag } from './describeFlag';
import { REVIEW_FIELDS } from './reviewFields';

/** Says why the ReviewRow `row` is flagged, and offers its likeliest alternative. */
const FlagHelp = ({ row, onTakeAlternative }) => {
  const [alternative] = row.sideValue.alternatives;
  return (
    <View className="gap-2 pb-1.5">
      <AppText variant="label" color="warningText">
        {describeFlag(row.sideValue, REVIEW_FIELDS[row.fieldName].noun)}
      </AppText>
      {Boolean(alternative) && (
        <Touchable
          label={`Use ${alternative}`}
          onPress={onTakeAlternative}
          className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 rounded-input bg-accent-soft px-3 py-2"
        >
          <AppText weight="semibold" color="accentStrong" className="max-w-full grow">
            {alternative}
          </AppText>
          <AppText variant="button" color="accentStrong" maxFontSizeMultiplier={1.2}>
            Use this
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

export default FlagHelp;
