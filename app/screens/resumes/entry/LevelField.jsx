import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../../../components/Chip';
import FormTextField from '../../../components/form/FormTextField';
import { colors } from '../../../theme/tokens';

const SELECTED_PALETTE = { fill: colors.accentSoft, text: colors.accentStrong };

const LevelField = ({ label, suggestions = [] }) => {
  const { setValue } = useFormContext();
  const level = useWatch({ name: 'level' });
  return (
    <View className="gap-1">
      <FormTextField name="level" label={label} placeholder="Optional" />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              text={suggestion}
              aria-selected={suggestion === level}
              palette={suggestion === level ? SELECTED_PALETTE : undefined}
              onPress={() =>
                setValue('level', suggestion === level ? '' : suggestion, { shouldDirty: true })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default LevelField;
