import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Footer from '../components/Footer';
import IconBadge from '../components/IconBadge';
import Photo from '../components/Photo';
import Screen from '../components/Screen';
import { useAppStore } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import { useStoredImageSource } from '../hooks/useStoredImageSource';
import { DELETE_CONFIRMATION } from '../modals/confirmations';
import { formatCount } from '../utils/text';

const LIST_STYLE = { paddingHorizontal: 10, paddingBottom: 10 };

const Explanation = ({ imageCount }) => (
  <View className="items-center px-3.5 pb-4 pt-6">
    <IconBadge icon="image-multiple-outline" shape="circle" />
    <AppText variant="headline" role="heading" className="mt-5 text-center">
      {`Deckle found ${formatCount(imageCount, 'image')} without details`}
    </AppText>
    <AppText color="secondary" className="mt-2 text-center">
      Your phone lost the details that Deckle had saved. Scan the images again to get your contacts
      back. If you have a backup, choose Later and restore it in Settings.
    </AppText>
  </View>
);

const Thumbnail = ({ path, index }) => {
  const source = useStoredImageSource(path);
  return (
    <View className="m-1.5 aspect-[7/4] overflow-hidden rounded-lg border border-divider bg-divider">
      <Photo
        source={source}
        recyclingKey={path}
        label={`Image ${index + 1}`}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

/** Shown at each start while images whose records were lost await a decision. */
const RecoveredImagesScreen = ({ onPostpone }) => {
  const paths = useAppStore((state) => state.recoveredImagePaths);
  const scanRecoveredImages = useAppStore((state) => state.scanRecoveredImages);
  const discardRecoveredImages = useAppStore((state) => state.discardRecoveredImages);
  const { confirm } = useOverlays();
  const insets = useSafeAreaInsets();

  const confirmDiscard = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${formatCount(paths.length, 'image')}?`,
      message: 'Without a backup, this is your only copy. This can’t be undone.',
    });
    if (isConfirmed) await discardRecoveredImages();
  };

  return (
    <Screen>
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <FlashList
          data={paths}
          numColumns={2}
          keyExtractor={(path) => path}
          renderItem={({ item, index }) => <Thumbnail path={item} index={index} />}
          ListHeaderComponent={<Explanation imageCount={paths.length} />}
          contentContainerStyle={LIST_STYLE}
        />
      </View>
      <Footer>
        <Button icon="line-scan" label="Scan again" onPress={scanRecoveredImages} />
        <ButtonRow>
          <Button variant="secondary" label="Discard" onPress={confirmDiscard} />
          <Button variant="secondary" label="Later" onPress={onPostpone} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

export default RecoveredImagesScreen;
