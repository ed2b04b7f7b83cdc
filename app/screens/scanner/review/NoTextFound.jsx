import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CardImage from '../../../components/CardImage';
import DividedList from '../../../components/DividedList';
import Icon from '../../../components/Icon';
import Surface from '../../../components/Surface';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const TIPS = {
  'white-balance-sunny': 'Move near a window, or use the torch',
  'crop-free': 'Fit the card inside the frame',
  flare: 'Tilt shiny cards away from glare',
};

/** `errorMessage` says why the recognizer failed, if it did; photo tips would not help then. */
const NoTextFound = ({ source, errorMessage, onRetry }) => {
  const title = errorMessage ? 'No text found' : 'No text found — try better light';
  useAnnouncement(title);
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow justify-center p-4">
      <CardImage source={source} maxWidth={280} maxHeight={160} />
      <View className="-mt-8 h-16 w-16 items-center justify-center self-center rounded-full border-4 border-background bg-primary">
        <Icon name="text-search" size={28} color="onLight" />
      </View>
      <AppText
        variant="headline"
        role="heading"
        className="my-4 max-w-[200px] self-center text-center"
      >
        {title}
      </AppText>
      {errorMessage ? (
        <Surface className="gap-1 p-4">
          <AppText weight="semibold">The text reader stopped. Your photo may be fine.</AppText>
          <AppText variant="subtitle" color="secondary" selectable>
            {errorMessage}
          </AppText>
          <Button
            label="Try again"
            icon="refresh"
            variant="tonal"
            className="mt-2"
            onPress={onRetry}
          />
        </Surface>
      ) : (
        <Surface>
          <DividedList inset={50}>
            {Object.entries(TIPS).map(([icon, text]) => (
              <View key={icon} className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
                <Icon name={icon} color="accent" />
                <AppText className="flex-1">{text}</AppText>
              </View>
            ))}
          </DividedList>
        </Surface>
      )}
    </ScrollView>
  );
};

export default NoTextFound;
