import { useController } from 'react-hook-form';
import { getSocialLabel, SOCIAL_NETWORKS } from '../contacts/socials';
import { useOverlays } from '../hooks/useOverlays';
import OptionDialog from '../modals/OptionDialog';

const NETWORK_OPTIONS = SOCIAL_NETWORKS.map(({ id, label, icon }) => ({ value: id, label, icon }));

/** Returns { networkLabel, pickNetwork } for the form field `name`. */
export function useSocialNetwork(name) {
  const { showDialog } = useOverlays();
  const { field } = useController({ name });

  const pickNetwork = async () => {
    const networkId = await showDialog(OptionDialog, {
      title: 'Which network?',
      options: NETWORK_OPTIONS,
      selectedValue: field.value,
    });
    if (networkId) field.onChange(networkId);
  };

  return { networkLabel: getSocialLabel(field.value), pickNetwork };
}
