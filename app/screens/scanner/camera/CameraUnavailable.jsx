import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Illustration from '../../../components/Illustration';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useServices } from '../../../hooks/useServices';

const CameraUnavailable = ({ isDenied, onRetry, onPickPhotos, children }) => {
  const { linking } = useServices();
  // On a small screen the illustration would push From photos out of view.
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  return (
    <>
      <EmptyState
        illustration={!isNarrow && <Illustration name="camera" />}
        title={isDenied ? 'Camera access is off' : 'The camera didn’t start'}
        message={`${isDenied ? 'Allow the camera in Settings to scan cards' : 'Close other apps that use it and try again'}, or pick a photo you already have.`}
      >
        {isDenied ? (
          <Button label="Open Settings" icon="cog-outline" onPress={linking.openSettings} />
        ) : (
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        )}
        <Button
          label="From photos"
          icon="image-outline"
          variant="secondary"
          onPress={onPickPhotos}
        />
      </EmptyState>
      <View className="gap-2" style={{ paddingBottom: insets.bottom + 8 }}>
        {children}
      </View>
    </>
  );
};

export default CameraUnavailable;
