import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../../../components/Chip';
import FormTextField from '../../../components/form/FormTextField';
import { useTheme } from '../../../theme/useTheme';

const LevelField = ({ form: { control, setValue }, label, suggestions = [] }) => {
  const { colors } = useTheme();
  const level = useWatch({ control, name: 'level' });
  const selectedPalette = { fill: colors.accentSoft, text: colors.accentStrong };
  return (
    <View className="gap-1">
      <FormTextField control={control} name="level" label={label} placeholder="Optional" />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              text={suggestion}
              aria-selected={suggestion === level}
              palette={suggestion === level ? selectedPalette : undefined}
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
