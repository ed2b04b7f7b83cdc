import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Footer from '../../../components/Footer';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import CameraButton from './CameraButton';
import CardGuide from './CardGuide';

/** The camera preview and its controls. The camera is released while another screen is on top. */
const Viewfinder = ({
  hasPermission,
  topOverlay,
  bottomOverlay,
  onPhoto,
  onPickPhotos,
  onError,
}) => {
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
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
      <View className="flex-1 overflow-hidden bg-ink-strong">
        {hasPermission && isFocused && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <CardGuide minZoomFactor={camera.minZoomFactor} hasHint={!bottomOverlay} />
        <View className="flex-1 justify-between py-3">
          <View className="px-4">{topOverlay}</View>
          {bottomOverlay}
        </View>
      </View>
      <Footer>
        <View className="flex-row items-center justify-around py-1">
          <CameraButton icon="image-outline" text="From photos" onPress={onPickPhotos} />
          <Touchable
            label="Take photo"
            isDisabled={!isReady}
            onPress={takePhoto}
            className="h-20 w-20 rounded-full border-4 border-primary-pressed p-1"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-primary">
              <Icon name="camera" size={28} color="inkStrong" />
            </View>
          </Touchable>
          <CameraButton
            icon="flashlight"
            text={isTorchOn ? 'Torch on' : 'Torch'}
            label="Torch"
            role="switch"
            aria-checked={isTorchOn}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </Footer>
    </>
  );
};

export default Viewfinder;
