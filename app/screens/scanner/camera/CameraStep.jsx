import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useServices } from '../../../hooks/useServices';
import CameraUnavailable from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';
import Viewfinder from './Viewfinder';

/**
 * The camera, or why it is unavailable. `onPhotos` gets the temporary files that the user took or
 * picked. `controls` are the props of Viewfinder that the caller fills.
 */
const CameraStep = ({ title, allowsMultiple, onPhotos, ...controls }) => {
  const { imagePicker, textRecognizer } = useServices();
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    // A failure here is not final: reading a card loads the models again and reports it.
    Promise.allSettled([textRecognizer.load()]);
  }, [textRecognizer]);

  const pickPhotos = async () => {
    const uris = await imagePicker.pickImages({ allowsMultiple });
    if (uris.length > 0) await onPhotos(uris);
  };

  return (
    <Screen>
      {permission === 'denied' || hasCameraFailed ? (
        <>
          <StackHeader title={title} leading="close" onLeave={controls.onClose} />
          <CameraUnavailable
            isDenied={permission === 'denied'}
            onRetry={() => setHasCameraFailed(false)}
            onPickPhotos={pickPhotos}
          >
            <View className="px-4">{controls.topOverlay}</View>
            {controls.bottomOverlay}
            {controls.modeSwitch}
          </CameraUnavailable>
        </>
      ) : (
        <Viewfinder
          {...controls}
          hasPermission={permission === 'granted'}
          onPhoto={(uri) => onPhotos([uri])}
          onPickPhotos={pickPhotos}
          onError={() => setHasCameraFailed(true)}
        />
      )}
    </Screen>
  );
};

export default CameraStep;
