import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';

const Segment = ({ label, isSelected, ...touchableProps }) => (
  <Touchable label={label} className="min-h-11 rounded-full p-1" {...touchableProps}>
    <View
      collapsable={false}
      className={clsx('grow justify-center rounded-full px-5', isSelected && 'bg-on-dark')}
    >
      <AppText
        variant="subtitle"
        weight="semibold"
        color={isSelected ? 'onLight' : 'onDark'}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  </Touchable>
);

/** Chooses between one card and a batch. A screen reader needs only the second half. */
const BatchSwitch = ({ isOn, onChange }) => (
  <View className="flex-row self-center rounded-full bg-inverse">
    <Segment label="Single" aria-hidden isSelected={!isOn} onPress={() => onChange(false)} />
    <Segment
      label="Batch"
      role="switch"
      aria-checked={isOn}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
    />
  </View>
);

export default BatchSwitch;
