import { memo } from 'react';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';

const SORT_OPTIONS = [
  { value: 'recent', label: 'Recent', icon: 'clock-outline' },
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
  { value: 'company', label: 'Company', icon: 'domain' },
  { value: 'event', label: 'Event', icon: 'map-marker-outline' },
];

const SortButton = () => {
  const { showDialog } = useOverlays();
  const sortOrder = useAppStore((state) => state.settings.contactSortOrder);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const isNarrow = useIsNarrow();
  const option = SORT_OPTIONS.find(({ value }) => value === sortOrder) ?? SORT_OPTIONS[0];

  const chooseSortOrder = async () => {
    const contactSortOrder = await showDialog(OptionDialog, {
      title: 'Sort by',
      options: SORT_OPTIONS,
      selectedValue: option.value,
    });
    if (contactSortOrder) await updateSettings({ contactSortOrder });
  };

  return (
    <Touchable
      label={`Sort by, ${option.label}`}
      onPress={chooseSortOrder}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-input border border-outline px-2.5"
    >
      <Icon name="swap-vertical" size={18} color="secondary" />
      {!isNarrow && (
        <AppText variant="subtitle" weight="medium">
          {option.label}
        </AppText>
      )}
    </Touchable>
  );
};

export default memo(SortButton);
