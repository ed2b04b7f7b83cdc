import { View } from 'react-native';
import AppText from '../../../components/AppText';
import TagChipList from '../../../components/TagChipList';
import { getDisplayName } from '../../../contacts/displayName';
import { useAppStore } from '../../../hooks/useAppStore';
import { joinNonEmpty } from '../../../utils/text';
import CardImages from './CardImages';
import ContactActions from './ContactActions';

const ContactSummary = ({ contact }) => {
  const tags = useAppStore((state) => state.tags).filter((tag) => contact.tagIds.includes(tag.id));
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
          <TagChipList tags={tags} />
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
      <CardImages contact={contact} />
      <ContactActions contact={contact} />
    </View>
  );
};

export default ContactSummary;
