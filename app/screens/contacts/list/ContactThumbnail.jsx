/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Photo from '../../../components/Photo';
import { getDisplayName } from '../../../contacts/displayName';
import { TAG_COLORS } from '../../../contacts/tagColors';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { useTheme } from '../../../theme/useTheme';
import { getInitials, hashText } from '../../../utils/text';

const CORNER_RADIUS = 5;
const styles = StyleSheet.create({
  frame: {
    width: 60,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: CORNER_RADIUS },
});

const selectColorName = (initials) => TAG_COLORS[hashText(initials) % TAG_COLORS.length].name;

/** The card image, over initials that also show when its file is missing. */
const ContactThumbnail = ({ contact }) => {
  const { colors, shadows, tagColors } = useTheme();
  const initials = getInitials(getDisplayName(contact));
  const { fill, text } = tagColors[selectColorName(initials)];
  const source = useStoredImageSource(contact.cardImageUri);
  return (
    <View
      style={[styles.frame, { backgroundColor: fill }, source && { boxShadow: shadows.thumbnail }]}
    >
      <AppText variant="label" weight="bold" style={{ color: text }} allowFontScaling={false}>
        {initials}
      </AppText>
      {source && (
        <Photo source={source} recyclingKey={contact.id} style={StyleSheet.absoluteFill} />
      )}
      {source && <View style={[styles.outline, { borderColor: colors.imageOutline }]} />}
    </View>
  );
};

export default memo(ContactThumbnail);
