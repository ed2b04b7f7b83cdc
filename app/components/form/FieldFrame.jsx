import { clsx } from 'clsx';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';

const LABEL_STYLE = { flexShrink: 1 };

/** A field's label above `children`, and its error message below. */
const FieldFrame = ({ label, labelAccessory, errorText, className, children }) => {
  useAnnouncement(errorText);
  const labelText = Boolean(label) && (
    <AppText variant="label" color="secondary" style={LABEL_STYLE}>
      {label}
    </AppText>
  );
  return (
    <View className={clsx('gap-1', className)}>
      {labelAccessory ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {labelText || <View />}
          <View className="max-w-full flex-row flex-wrap items-center gap-x-3">
            {labelAccessory}
          </View>
        </View>
      ) : (
        labelText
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
