import { getDisplayName } from '../../../contacts/displayName';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatNumber, joinNonEmpty } from '../../../utils/text';
import ImportListDialog from './ImportListDialog';
import ImportListRow from './ImportListRow';

const SHOWN_NAME_COUNT = 2;

const describeRow = ({ values, location, newRowIndex }) => ({
  title: getDisplayName(values),
  subtitle: joinNonEmpty(
    [
      location,
      newRowIndex === undefined ? values.fullName && values.company : 'Repeated in this file',
    ],
    ' · ',
  ),
});

/** "Noor Haddad, Felix Arndt and 386 more", which opens the list of `rows`. */
const NamesRow = ({ title, rows }) => {
  const { showDialog } = useOverlays();
  const names = rows.slice(0, SHOWN_NAME_COUNT).map(({ values }) => getDisplayName(values));
  const hiddenCount = rows.length - names.length;
  return (
    <ImportListRow
      text={
        hiddenCount > 0
          ? `${names.join(', ')} and ${formatNumber(hiddenCount)} more`
          : names.join(' and ')
      }
      onPress={() =>
        showDialog(ImportListDialog, { title, items: rows, describeItem: describeRow })
      }
    />
  );
};

export default NamesRow;
