/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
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
  frame: { ...FRAME_STYLE, overflow: 'hidden', boxShadow: shadows.thumbnail },
  hidden: { display: 'none' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: FRAME_STYLE.borderRadius,
    borderColor: colors.imageOutline,
  },
}));

const selectColorName = (initials) => TAG_COLORS[hashText(initials) % TAG_COLORS.length].name;

const OutlinedImage = memo(function OutlinedImage({ imageUri }) {
  const styles = useImageStyles();
  const source = useStoredImageSource(imageUri);
  return (
    <>
      <Photo source={source} recyclingKey={imageUri} style={StyleSheet.absoluteFill} />
      <View style={styles.outline} />
    </>
  );
});

/** The card image, over initials that also show when its file is missing. `style` may move it. */
const ContactThumbnail = ({ contact, style }) => {
  const initials = getInitials(getDisplayName(contact));
  const initialsStyles = useInitialsStyles(selectColorName(initials));
  const styles = useImageStyles();
  // A row that is reused for a contact without an image hides its last one, which is slow to create.
  const { cardImageUri } = contact;
  const [imageUri, setImageUri] = useState(cardImageUri);
  if (cardImageUri && cardImageUri !== imageUri) setImageUri(cardImageUri);
  return (
    <>
      <Text allowFontScaling={false} style={[initialsStyles.initials, style]}>
        {initials}
      </Text>
      {imageUri && (
        <View style={[styles.frame, style, !cardImageUri && styles.hidden]}>
          <OutlinedImage imageUri={imageUri} />
        </View>
      )}
    </>
  );
};

export default memo(ContactThumbnail);
