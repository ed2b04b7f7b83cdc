import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Photo from '../../components/Photo';
import Touchable from '../../components/Touchable';

const SLOT_STYLE = { aspectRatio: 1.75 };

/** One side of a card at a fixed size. Without `source`, it shows `label` as an invitation. */
const CardSlot = ({ source, label, onPress }) => (
  <Touchable label={label} onPress={onPress} className="w-full rounded-lg" style={SLOT_STYLE}>
    {source ? (
      <View className="flex-1 overflow-hidden rounded-lg border border-divider bg-background">
        <Photo source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
      </View>
    ) : (
      <View className="flex-1 items-center justify-center gap-1 rounded-lg border border-dashed border-outline-strong">
        <Icon name="camera-plus-outline" color="accent" />
        <AppText variant="label" weight="semibold" color="accent" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    )}
  </Touchable>
);

export default CardSlot;
