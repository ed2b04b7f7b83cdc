import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import Photo from '../../components/Photo';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStoredImageSource } from '../../hooks/useStoredImageSource';
import SystemBars from '../../theme/SystemBars';
import ZoomableView from './detail/ZoomableView';
import { useContact } from './useContact';

/** The card image on the whole screen. Turning it sideways fills a portrait phone. */
const CardImageScreen = ({ route }) => {
  const { contactId, isBack } = route.params;
  const contact = useContact(contactId);
  const source = useStoredImageSource(isBack ? contact?.cardBackImageUri : contact?.cardImageUri);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const [area, onAreaLayout] = useLayoutSize();
  const [isSideways, setIsSideways] = useState(false);
  const sidewaysStyle = {
    width: area.height,
    height: area.width,
    transform: [{ rotate: '90deg' }],
  };

  return (
    <View
      className="flex-1 bg-backdrop"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <SystemBars scheme="dark" />}
      <View className="flex-row justify-between p-1.5">
        <IconButton icon="close" size={24} color="onDark" label="Close" onPress={goBack} />
        <IconButton
          icon="phone-rotate-landscape"
          color="onDark"
          label="Turn sideways"
          aria-selected={isSideways}
          onPress={() => setIsSideways(!isSideways)}
        />
      </View>
      <View className="mb-4 flex-1 overflow-hidden" onLayout={onAreaLayout}>
        <ZoomableView>
          <Photo
            source={source}
            label="Business card, full screen"
            contentFit="contain"
            allowDownscaling={false}
            style={isSideways ? sidewaysStyle : StyleSheet.absoluteFill}
          />
        </ZoomableView>
      </View>
    </View>
  );
};

export default CardImageScreen;
