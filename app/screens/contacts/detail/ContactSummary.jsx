import { View } from 'react-native';
import AppText from '../../../components/AppText';
import CardImage from '../../../components/CardImage';
import TagChipList from '../../../components/TagChipList';
import Touchable from '../../../components/Touchable';
import { getDisplayName } from '../../../contacts/displayName';
import { useAppStore } from '../../../hooks/useAppStore';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { joinNonEmpty } from '../../../utils/text';
import ContactActions from './ContactActions';

const ContactSummary = ({ contact, onOpenImage }) => {
  const tags = useAppStore((state) => state.tags).filter((tag) => contact.tagIds.includes(tag.id));
  const imageSource = useStoredImageSource(contact.cardImageUri);
  const name = getDisplayName(contact);
  const role = joinNonEmpty(
    [contact.jobTitle, contact.department, contact.fullName && contact.company],
    ' · ',
  );

  return (
    <View className="gap-3 border-b border-divider bg-surface px-4 pb-3">
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="headline" role="heading" selectable className="max-w-full">
            {name}
          </AppText>
          <TagChipList tags={tags} className="max-w-full" />
        </View>
        {Boolean(contact.alternateName) && (
          <AppText color="secondary" selectable>
            {contact.alternateName}
          </AppText>
        )}
        {Boolean(role) && (
          <AppText variant="subtitle" color="secondary" selectable className="mt-0.5">
            {role}
          </AppText>
        )}
      </View>
      {imageSource && (
        <Touchable label="View the card full screen" onPress={onOpenImage} android_ripple={null}>
          <CardImage source={imageSource} />
        </Touchable>
      )}
      <ContactActions contact={contact} />
    </View>
  );
};

export default ContactSummary;
