import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';
import Touchable from '../../../components/Touchable';
import { isDetailExcluded, listDetails } from '../../../contacts/sharedDetails';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { getOwnCardId } from '../../../records/ownCards';
import DetailsDialog from './DetailsDialog';

/** Opens the choice of the details that `card` shares. A card with only a name has no such row. */
const DetailsRow = ({ card }) => {
  const { showDialog } = useOverlays();
  const saveProfile = useAppStore((state) => state.saveProfile);
  const details = listDetails(card);
  if (details.length === 0) return null;
  const excludedCount = details.filter((detail) => isDetailExcluded(card, detail)).length;
  const summary = excludedCount > 0 ? `${excludedCount} left off` : 'All';

  const chooseDetails = async () => {
    const excludedValues = await showDialog(DetailsDialog, { card });
    if (excludedValues) await saveProfile({ excludedValues }, { cardId: getOwnCardId(card) });
  };

  return (
    <Surface>
      <Touchable
        label={`Details on this code: ${summary}`}
        onPress={chooseDetails}
        className="min-h-12 flex-row items-center gap-3 pl-4 pr-3"
      >
        <Icon name="tune-variant" size={20} color="secondary" />
        <AppText weight="medium" maxFontSizeMultiplier={1.4} className="flex-1">
          Details on this code
        </AppText>
        <AppText variant="subtitle" color="secondary" maxFontSizeMultiplier={1.4}>
          {summary}
        </AppText>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Touchable>
    </Surface>
  );
};

export default DetailsRow;
