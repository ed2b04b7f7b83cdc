/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { memo } from 'react';
import { Text, View } from 'react-native';
import Photo from '../../../components/Photo';
import { getDisplayName } from '../../../contacts/displayName';
import { TAG_COLORS } from '../../../contacts/tagColors';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';
import { createTagColorStyles, createThemedStyles } from '../../../theme/createThemedStyles';
import { interFamilies, textStyles } from '../../../theme/tokens';
import { getInitials, hashText } from '../../../utils/text';

// Without `top`, the row centers each layer. A wrapping view would slow every keystroke.
const FRAME_STYLE = { position: 'absolute', left: 14, width: 60, height: 36, borderRadius: 5 };

const useInitialsStyles = createTagColorStyles(({ fill, text }) => ({
  initials: {
    ...FRAME_STYLE,
    ...textStyles.label,
    fontFamily: interFamilies.bold,
    lineHeight: FRAME_STYLE.height,
    textAlign: 'center',
    overflow: 'hidden',
    color: text,
    backgroundColor: fill,
  },
}));
const useImageStyles = createThemedStyles(({ colors, shadows }) => ({
  image: FRAME_STYLE,
  outline: {
    ...FRAME_STYLE,
    borderWidth: 1,
    borderColor: colors.imageOutline,
    boxShadow: shadows.thumbnail,
  },
}));

const selectColorName = (initials) => TAG_COLORS[hashText(initials) % TAG_COLORS.length].name;

const CardThumbnail = ({ contact, style }) => {
  const styles = useImageStyles();
  const source = useStoredImageSource(contact.cardImageUri);
  return (
    <>
      <Photo source={source} recyclingKey={contact.id} style={[styles.image, style]} />
      <View style={[styles.outline, style]} />
    </>
  );
};

/** The card image, over initials that also show when its file is missing. `style` may move it. */
const ContactThumbnail = ({ contact, style }) => {
  const initials = getInitials(getDisplayName(contact));
  const styles = useInitialsStyles(selectColorName(initials));
  return (
    <>
      <Text allowFontScaling={false} style={[styles.initials, style]}>
        {initials}
      </Text>
      {contact.cardImageUri && <CardThumbnail contact={contact} style={style} />}
    </>
  );
};

export default memo(ContactThumbnail);
