import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SwitchRow from '../../components/SwitchRow';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServices } from '../../hooks/useServices';
import { useCaptureImport } from './batch/useCaptureImport';
import BatchCounter from './camera/BatchCounter';
import CameraUnavailable from './camera/CameraUnavailable';
import EventPill from './camera/EventPill';
import { useCameraPermission } from './camera/useCameraPermission';
import Viewfinder from './camera/Viewfinder';
import { useScanEvent } from './useScanEvent';

const ScannerScreen = ({ navigation }) => {
  const { files, imagePicker, textRecognizer } = useServices();
  const event = useScanEvent();
  const importCaptures = useCaptureImport(event);
  const permission = useCameraPermission();
  const isNarrow = useIsNarrow();
  const [isBatch, setIsBatch] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    // A failure here is not final: reading a card loads the models again and reports it.
    Promise.allSettled([textRecognizer.load()]);
  }, [textRecognizer]);

  const acceptPhotos = async (uris) => {
    if (uris.length === 0) return;
    // The import is not awaited, so the shutter is free at once.
    if (isBatch) importCaptures(uris);
    else if (navigation.isFocused()) navigation.navigate('PhotoReview', { sourceUri: uris[0] });
    else await files.remove(uris[0]);
  };

  const pickPhotos = async () =>
    acceptPhotos(await imagePicker.pickImages({ allowsMultiple: isBatch }));
  const batchCounter = isBatch && <BatchCounter onReview={() => navigation.navigate('Batch')} />;

  return (
    <Screen>
      <StackHeader
        title={isNarrow ? 'Scan' : 'Scan a card'}
        leading="close"
        actions={<SwitchRow label="Batch" isCompact isOn={isBatch} onChange={setIsBatch} />}
      />
      {permission === 'denied' || hasCameraFailed ? (
        <CameraUnavailable
          isDenied={permission === 'denied'}
          onRetry={() => setHasCameraFailed(false)}
          onPickPhotos={pickPhotos}
        >
          <View className="px-4">
            <EventPill event={event} />
          </View>
          {batchCounter}
        </CameraUnavailable>
      ) : (
        <Viewfinder
          hasPermission={permission === 'granted'}
          topOverlay={<EventPill event={event} />}
          bottomOverlay={batchCounter}
          onPhoto={(uri) => acceptPhotos([uri])}
          onPickPhotos={pickPhotos}
          onError={() => setHasCameraFailed(true)}
        />
      )}
    </Screen>
  );
};

export default ScannerScreen;
