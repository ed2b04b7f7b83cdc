import { View } from 'react-native';
import PickerField from '../components/form/PickerField';
import { useIsNarrow } from '../hooks/useIsNarrow';
import PersonTextField from './PersonTextField';
import { useSocialNetwork } from './useSocialNetwork';

const SocialRow = ({ index, onRemove }) => {
  const isStacked = useIsNarrow();
  const { networkLabel, pickNetwork } = useSocialNetwork(`socials.${index}.network`);

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-start gap-2'}>
      <PickerField
        accessibleName={`Network ${index + 1}`}
        valueText={networkLabel}
        onPress={pickNetwork}
        className={isStacked ? undefined : 'w-[132px]'}
      />
      <PersonTextField
        name={`socials.${index}.handle`}
        accessibleName={`Social link ${index + 1}`}
        kind="url"
        placeholder="@name or link"
        onRemove={onRemove}
        className={isStacked ? undefined : 'flex-1'}
      />
    </View>
  );
};

export default SocialRow;
