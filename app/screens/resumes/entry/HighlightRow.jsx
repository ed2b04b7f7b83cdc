import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';

/** The text of one highlight. `children` replace its eye button. */
const HighlightRow = ({ control, index, label, children }) => {
  const { field } = useController({ control, name: `highlights.${index}.hidden` });
  const isHidden = field.value;
  return (
    <View className="flex-row items-center py-0.5 pl-0.5 pr-1.5">
      <View className="flex-1">
        <FormTextField
          control={control}
          name={`highlights.${index}.text`}
          aria-label={label}
          placeholder="What you did, and its result"
          lineCount={2}
          isBorderless
          className={isHidden ? 'opacity-70' : undefined}
        />
        {isHidden && (
          <AppText
            variant="tag"
            color="secondary"
            className="-mt-1 mb-2 ml-3.5 self-start rounded bg-background px-1.5 py-0.5"
          >
            Hidden
          </AppText>
        )}
      </View>
      {children || (
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color={isHidden ? 'muted' : 'ink'}
          label={`${isHidden ? 'Show' : 'Hide'} ${label.toLowerCase()}`}
          onPress={() => field.onChange(!isHidden)}
        />
      )}
    </View>
  );
};

export default memo(HighlightRow);
