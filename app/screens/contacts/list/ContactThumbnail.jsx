import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Photo from '../../../components/Photo';
import { getDisplayName } from '../../../contacts/displayName';
import { TAG_COLORS } from '../../../contacts/tagColors';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { useTheme } from '../../../theme/useTheme';
import { getInitials, hashText } from '../../../utils/text';

const selectColorName = (initials) => TAG_COLORS[hashText(initials) % TAG_COLORS.length].name;

/** The card image, over initials that also show when its file is missing. */
const ContactThumbnail = ({ contact }) => {
  const { shadows, tagColors } = useTheme();
  const initials = getInitials(getDisplayName(contact));
  const { fill, text } = tagColors[selectColorName(initials)];
  const source = useStoredImageSource(contact.cardImageUri);
  return (
    <View
      className="h-9 w-[60px] items-center justify-center overflow-hidden rounded-thumbnail"
      style={[{ backgroundColor: fill }, source && { boxShadow: shadows.thumbnail }]}
    >
      <AppText variant="label" weight="bold" style={{ color: text }} allowFontScaling={false}>
        {initials}
      </AppText>
      {source && (
        <Photo source={source} recyclingKey={contact.id} style={StyleSheet.absoluteFill} />
      )}
      {source && (
        <View className="absolute inset-0 rounded-thumbnail border border-image-outline" />
      )}
    </View>
  );
};

export default memo(ContactThumbnail);
