import { clsx } from 'clsx';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';

/** A field's label above `children`, and its error message below. */
const FieldFrame = ({ label, labelAccessory, errorText, className, children }) => {
  useAnnouncement(errorText);
  return (
    <View className={clsx('gap-1', className)}>
      {Boolean(label || labelAccessory) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label" color="secondary" className="shrink">
            {label}
          </AppText>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-3">
            {labelAccessory}
          </View>
        </View>
      )}
      {children}
      {Boolean(errorText) && (
        <AppText variant="label" color="dangerText" role="alert">
          {errorText}
        </AppText>
      )}
    </View>
  );
};

export default FieldFrame;
