import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getSocialLabel, SOCIAL_NETWORKS } from '../contacts/socials';
import { useFieldAssist } from './useFieldAssist';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useOverlays } from '../hooks/useOverlays';
import OptionDialog from '../modals/OptionDialog';
import PersonTextField from './PersonTextField';
import PickerField from '../components/form/PickerField';

const NETWORK_OPTIONS = SOCIAL_NETWORKS.map(({ id, label, icon }) => ({ value: id, label, icon }));

const SocialRow = ({ index, onRemove }) => {
  const { showDialog } = useOverlays();
  const isInReview = Boolean(useFieldAssist());
  const isStacked = useIsNarrow() || isInReview;
  const { field: network } = useController({ name: `socials.${index}.network` });

  const pickNetwork = async () => {
    const networkId = await showDialog(OptionDialog, {
      title: 'Which network?',
      options: NETWORK_OPTIONS,
      selectedValue: network.value,
    });
    if (networkId) network.onChange(networkId);
  };

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-start gap-2'}>
      <PickerField
        accessibleName={`Network ${index + 1}`}
        valueText={getSocialLabel(network.value)}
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
