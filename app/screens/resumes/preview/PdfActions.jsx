import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Spinner from '../../../components/Spinner';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePdfActions } from './usePdfActions';

const ToolButton = ({ icon, label, isBusy = false, onPress }) => (
  <Touchable
    label={label}
    aria-busy={isBusy}
    isDisabled={isBusy}
    onPress={onPress}
    className="min-h-12 min-w-[54px] items-center justify-center rounded-button"
  >
    <View className="h-6 justify-center">
      {isBusy ? <Spinner size="small" aria-hidden /> : <Icon name={icon} size={22} color="ink" />}
    </View>
    <AppText variant="tag" maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Touchable>
);

/** Print, Share and Export PDF, after Design when `onOpenDesign` is given. See usePdfActions. */
const PdfActions = ({ onOpenDesign, ...documentOptions }) => {
  const { getActionProps, busyAction } = usePdfActions(documentOptions);
  const isNarrow = useIsNarrow();

  return (
    <View className="-ml-1.5 flex-row items-center gap-0.5">
      {onOpenDesign && <ToolButton icon="palette-outline" label="Design" onPress={onOpenDesign} />}
      <ToolButton icon="printer-outline" label="Print" {...getActionProps('print')} />
      <ToolButton icon="export-variant" label="Share" {...getActionProps('share')} />
      <Button
        icon={isNarrow ? undefined : 'tray-arrow-down'}
        label={busyAction === 'export' ? 'Exporting' : 'Export PDF'}
        size={isNarrow ? 'compact' : 'regular'}
        className="ml-2 flex-1"
        {...getActionProps('export')}
      />
    </View>
  );
};

export default PdfActions;
