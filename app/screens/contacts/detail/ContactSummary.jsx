import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CardImage from '../../../components/CardImage';
import TagChipList from '../../../components/TagChipList';
import Touchable from '../../../components/Touchable';
import { getDisplayName } from '../../../contacts/displayName';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { getInitials, joinNonEmpty } from '../../../utils/text';
import { useContactLinks } from './useContactLinks';

const QUICK_ACTIONS = [
  { linkKind: 'phone', label: 'Call', icon: 'phone' },
  { linkKind: 'email', label: 'Email', icon: 'email' },
  { linkKind: 'website', label: 'Website', icon: 'web' },
];

const ContactSummary = ({ contact, onOpenImage }) => {
  const tags = useAppStore((state) => state.tags).filter((tag) => contact.tagIds.includes(tag.id));
  const imageSource = useStoredImageSource(contact.cardImageUri);
  const links = useContactLinks(contact);
  const isNarrow = useIsNarrow();
  const name = getDisplayName(contact);
  const role = joinNonEmpty(
    [contact.jobTitle, contact.department, contact.fullName && contact.company],
    ' · ',
  );
  const actions = QUICK_ACTIONS.map((action) => ({
    ...action,
    open: links.find((link) => link.kind === action.linkKind && link.open)?.open,
  })).filter((action) => action.open);

  return (
    <View className="items-center border-b border-divider bg-surface px-4 pb-4">
      {imageSource ? (
        <Touchable
          label="View the card full screen"
          onPress={onOpenImage}
          android_ripple={null}
          className="px-3 pb-4 pt-2"
        >
          <CardImage source={imageSource} />
        </Touchable>
      ) : (
        <View
          aria-hidden
          className="mb-3 mt-1 h-20 w-20 items-center justify-center rounded-full bg-accent-soft"
        >
          <AppText variant="largeTitle" color="accentStrong" allowFontScaling={false}>
            {getInitials(name)}
          </AppText>
        </View>
      )}
      <AppText variant="headline" role="heading" selectable className="max-w-full text-center">
        {name}
      </AppText>
      {Boolean(contact.alternateName) && (
        <AppText color="secondary" selectable className="max-w-full text-center">
          {contact.alternateName}
        </AppText>
      )}
      {Boolean(role) && (
        <AppText variant="subtitle" color="secondary" selectable className="max-w-full text-center">
          {role}
        </AppText>
      )}
      <TagChipList tags={tags} className="mt-2 justify-center" />
      {actions.length > 0 && (
        <View className="mt-4 w-full flex-row flex-wrap gap-2">
          {actions.map(({ label, icon, open }) => (
            <Button
              key={label}
              label={label}
              icon={isNarrow ? undefined : icon}
              variant="tonal"
              size="compact"
              className="min-w-[30%] grow"
              onPress={open}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default ContactSummary;
