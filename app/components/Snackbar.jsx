import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const HEADER_CLEARANCE = 76;
const BOTTOM_MARGIN = 12;

/**
 * A result shows above the height in `clearanceStore`, and an error at the top, where the keyboard
 * cannot cover it. A tap dismisses an error. `action` is { label, onPress }.
 */
const Snackbar = ({ text, isError, action, clearanceStore, onDismiss }) => {
  const clearance = useStore(clearanceStore);
  const { shadows } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);
  const position = isError
    ? { top: insets.top + HEADER_CLEARANCE }
    : { bottom: Math.max(insets.bottom, clearance) + BOTTOM_MARGIN };
  return (
    <Pressable
      onPress={onDismiss}
      accessible={!action}
      role={isError ? 'alert' : 'status'}
      className="absolute left-4 right-4 min-h-12 flex-row items-center gap-2.5 rounded-button bg-inverse px-4 py-3"
      style={{
        ...position,
        boxShadow: shadows.floating,
        pointerEvents: action || isError ? 'auto' : 'none',
      }}
    >
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        size={20}
        color={isError ? 'dangerOnDark' : 'successOnDark'}
      />
      <AppText variant="subtitle" weight="medium" color="onDark" className="flex-1">
        {text}
      </AppText>
      {action && (
        <Touchable {...action} className="-my-3 -mr-3 min-h-12 justify-center px-3">
          <AppText variant="button" color="primaryPressed" maxFontSizeMultiplier={1.4}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Pressable>
  );
};

export default Snackbar;
