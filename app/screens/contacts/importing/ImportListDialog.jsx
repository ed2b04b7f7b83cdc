import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Dialog from '../../../modals/Dialog';
import { formatNumber } from '../../../utils/text';

const MAX_ITEM_COUNT = 200;

/** Lists the first of `items`. `describeItem` returns { title, subtitle }. */
const ImportListDialog = ({ title, items, describeItem, onAnswer }) => (
  <Dialog
    title={title}
    message={
      items.length > MAX_ITEM_COUNT &&
      `The first ${MAX_ITEM_COUNT} of ${formatNumber(items.length)}`
    }
    cancelLabel="Close"
    onClose={() => onAnswer(null)}
  >
    {items
      .slice(0, MAX_ITEM_COUNT)
      .map(describeItem)
      .map((item, index) => (
        <View key={index}>
          <AppText weight="medium" numberOfLines={1}>
            {item.title}
          </AppText>
          <AppText variant="subtitle" color="secondary" numberOfLines={1}>
            {item.subtitle}
          </AppText>
        </View>
      ))}
  </Dialog>
);

export default ImportListDialog;
