import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import CardSlot from '../CardSlot';

/** Both sides of the contact's card, with "Add back" in place of a missing back. */
const CardImages = ({ contact }) => {
  const navigation = useNavigation();
  const frontSource = useStoredImageSource(contact.cardImageUri);
  const backSource = useStoredImageSource(contact.cardBackImageUri);
  if (!frontSource && !backSource) return null;

  const contactId = contact.id;
  return (
    <View className="w-full flex-row gap-3">
      {frontSource && (
        <View className="flex-1">
          <CardSlot
            source={frontSource}
            label="View the card full screen"
            onPress={() => navigation.navigate('CardImage', { contactId })}
          />
        </View>
      )}
      <View className="max-w-[50%] flex-1">
        <CardSlot
          source={backSource}
          label={backSource ? 'View the back full screen' : 'Add back'}
          onPress={() =>
            backSource
              ? navigation.navigate('CardImage', { contactId, isBack: true })
              : navigation.navigate('CardBack', { contactId })
          }
        />
      </View>
    </View>
  );
};

export default CardImages;
