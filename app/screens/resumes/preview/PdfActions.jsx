import { View } from 'react-native';
import Button from '../../../components/Button';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePdfActions } from './usePdfActions';

const PdfActions = ({ resume, entries, onEditField }) => {
  const { runAction, busyAction } = usePdfActions(resume, entries, onEditField);
  const isNarrow = useIsNarrow();
  const getActionProps = (action) => ({
    isBusy: action === busyAction,
    onPress: () => runAction(action),
    className: 'grow',
    size: isNarrow ? 'compact' : 'regular',
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" label="Print" {...getActionProps('print')} />
      <Button variant="secondary" label="Share" {...getActionProps('share')} />
      <Button
        icon={isNarrow ? undefined : 'tray-arrow-down'}
        label={busyAction === 'export' ? 'Exporting' : 'Export PDF'}
        {...getActionProps('export')}
      />
    </View>
  );
};

export default PdfActions;
