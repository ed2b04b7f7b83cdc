import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Photo from '../../../components/Photo';
import { getDisplayName } from '../../../contacts/displayName';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { useTheme } from '../../../theme/useTheme';
import { getInitials } from '../../../utils/text';

/** The card image, over initials that also show when its file is missing. */
const ContactThumbnail = ({ contact, isSelected }) => {
  const { shadows } = useTheme();
  const source = useStoredImageSource(contact.cardImageUri);
  return (
    <View
      className="h-[42px] w-[72px] items-center justify-center overflow-hidden rounded-thumbnail bg-accent-soft"
      style={source && { boxShadow: shadows.thumbnail }}
    >
      <AppText variant="subtitle" weight="bold" color="accentStrong" allowFontScaling={false}>
        {getInitials(getDisplayName(contact))}
      </AppText>
      {source && (
        <Photo source={source} recyclingKey={contact.id} style={StyleSheet.absoluteFill} />
      )}
      {source && (
        <View className="absolute inset-0 rounded-thumbnail border border-image-outline" />
      )}
      {isSelected && (
        <View className="absolute inset-0 items-center justify-center bg-primary">
          <Icon name="check-bold" color="inkStrong" />
        </View>
      )}
    </View>
  );
};

export default memo(ContactThumbnail);
