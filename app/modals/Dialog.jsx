import { createContext, useContext, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import IconBadge from '../components/IconBadge';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useServices } from '../hooks/useServices';
import { durationsMs } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import DialogBody from './DialogBody';

/** True inside the layer in which OverlayProvider renders dialogs. */
export const DialogLayerContext = createContext(false);

/**
 * The scrim and the centered card, for a component that `showDialog` or `openDialog` mounts.
 * `confirmButton` holds Button props. `actions` replaces that button and Cancel.
 * Without `onClose` the dialog cannot be dismissed; a null `cancelLabel` hides only its button.
 */
const Dialog = ({
  icon,
  tone,
  title,
  message,
  confirmButton,
  cancelLabel = 'Cancel',
  actions,
  onClose,
  children,
}) => {
  const { shadows } = useTheme();
  if (!useContext(DialogLayerContext)) {
    throw new Error(`Dialog "${title}" is rendered inside a screen. Mount it with showDialog().`);
  }
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const titleRef = useRef(null);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useAndroidBack(onClose);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.dialog }));
  }, [opacity]);
  // A transparent view cannot take the screen reader's focus, so this waits for the fade.
  useEffect(() => {
    const timer = setTimeout(() => screenReader.moveFocus(titleRef.current), durationsMs.dialog);
    return () => clearTimeout(timer);
  }, [screenReader, title]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={Keyboard.dismiss}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="w-[326px] max-w-[92%] shrink overflow-hidden rounded-dialog bg-surface-raised"
          style={{
            boxShadow: shadows.dialog,
            marginTop: insets.top + 12,
            marginBottom: insets.bottom + 12,
          }}
        >
          <DialogBody>
            <View className="items-center gap-1.5">
              {icon && (
                <View className="mb-1.5">
                  <IconBadge icon={icon} tone={tone} shape="circle" />
                </View>
              )}
              <AppText
                ref={titleRef}
                variant="dialogTitle"
                role="heading"
                numberOfLines={4}
                className="max-w-full text-center"
              >
                {title}
              </AppText>
              {Boolean(message) && (
                <AppText variant="subtitle" color="secondary" className="max-w-full text-center">
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </DialogBody>
          <View className="p-5 pt-4">
            {actions ?? (
              <ButtonRow>
                {onClose && cancelLabel && (
                  <Button variant="secondary" label={cancelLabel} onPress={onClose} />
                )}
                {confirmButton && <Button {...confirmButton} />}
              </ButtonRow>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

export default Dialog;
