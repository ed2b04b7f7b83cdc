import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Spinner from '../../../components/Spinner';
import CardPhoto from '../card/CardPhoto';

const PHOTO_SIZE = 72;

/** `photo` is the result of usePhotoDraft. */
const PhotoField = ({ photo: { source, isLoading, choosePhoto, clearPhoto } }) => (
  <View className="flex-row items-center gap-4">
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-soft"
      style={{ width: PHOTO_SIZE, height: PHOTO_SIZE }}
    >
      {isLoading && <Spinner size="small" color="accent" />}
      {!isLoading && source && <CardPhoto source={source} size={PHOTO_SIZE} />}
      {!isLoading && !source && <Icon name="account-outline" size={36} color="accent" />}
    </View>
    <View className="flex-1">
      <AppText weight="bold">Photo</AppText>
      <AppText variant="subtitle" color="secondary">
        Optional. Shown on your card.
      </AppText>
      <View className="-mb-3 -ml-2 -mt-1 flex-row flex-wrap gap-x-1">
        <Button
          label={source ? 'Change' : 'Add photo'}
          aria-label={source ? 'Change photo' : 'Add photo'}
          variant="text"
          size="compact"
          onPress={choosePhoto}
        />
        {source && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="quiet"
            size="compact"
            onPress={clearPhoto}
          />
        )}
      </View>
    </View>
  </View>
);

export default PhotoField;
