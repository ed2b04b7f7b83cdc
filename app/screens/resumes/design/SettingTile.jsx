import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

const SettingTile = ({ label, valueLabel, isOpen, onPress }) => {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      label={`${label}, ${valueLabel}`}
      aria-expanded={isOpen}
      onPress={onPress}
      className={clsx(
        'min-h-[50px] shrink grow justify-center rounded-button border-2 px-1.5',
        isOpen ? 'border-focus bg-surface' : 'border-background bg-background',
      )}
    >
      <AppText variant="metadata" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <View className="flex-row items-center justify-between">
        <AppText
          variant="subtitle"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink"
        >
          {valueLabel}
        </AppText>
        {!isNarrow && <Icon name={isOpen ? 'menu-up' : 'menu-down'} size={16} color="secondary" />}
      </View>
    </Touchable>
  );
};

export default SettingTile;
