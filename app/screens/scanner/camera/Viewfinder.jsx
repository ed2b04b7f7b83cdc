import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { useSnackbarClearance } from '../../../hooks/useSnackbarClearance';
import SystemBars from '../../../theme/SystemBars';
import CameraButton from './CameraButton';
import CardGuide from './CardGuide';

/** The camera preview and its controls. The camera is released while another screen is on top. */
const Viewfinder = ({
  hasPermission,
  topOverlay,
  bottomOverlay,
  modeSwitch,
  hint,
  onClose,
  onPhoto,
  onPickPhotos,
  onError,
}) => {
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
  const handleLayout = useSnackbarClearance();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useFocusEffect(useCallback(() => () => setIsReady(false), []));

  const takePhoto = async () => {
    haptics.signalImpact();
    const uri = await cameraRef.current.takePhoto().catch((cause) => {
      throw new Error('The photo couldn’t be taken. Try again.', { cause });
    });
    await onPhoto(uri);
  };

  return (
    <>
      {isFocused && <SystemBars scheme="dark" />}
      <View className="flex-1 overflow-hidden bg-backdrop">
        {hasPermission && isFocused && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <CardGuide minZoomFactor={camera.minZoomFactor} hint={bottomOverlay ? null : hint} />
        <View className="flex-1 justify-between pb-3" style={{ paddingTop: insets.top + 6 }}>
          <View className="flex-row items-center gap-2 px-4">
            <CameraButton icon="close" label="Close" onPress={onClose} />
            <View className="flex-1">{topOverlay}</View>
            <CameraButton
              icon="flashlight"
              label="Torch"
              role="switch"
              aria-checked={isTorchOn}
              isActive={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          {bottomOverlay}
        </View>
      </View>
      <View
        className="gap-3 bg-backdrop pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
        onLayout={handleLayout}
      >
        {modeSwitch}
        <View className="flex-row items-center justify-around">
          <CameraButton icon="image-outline" text="From photos" onPress={onPickPhotos} />
          <Touchable
            label="Take photo"
            isDisabled={!isReady}
            onPress={takePhoto}
            className="h-[78px] w-[78px] rounded-full border-4 border-on-dark p-1"
          >
            <View className="flex-1 rounded-full bg-primary" />
          </Touchable>
          <View className="w-24" />
        </View>
      </View>
    </>
  );
};

export default Viewfinder;
