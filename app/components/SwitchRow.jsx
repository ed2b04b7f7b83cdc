import { clsx } from 'clsx';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A labelled switch whose whole row is the touch target. */
const SwitchRow = ({ label, isOn, onChange }) => {
  const { shadows } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center justify-between gap-2"
    >
      <AppText className="shrink">{label}</AppText>
      <View
        className={clsx(
          'h-[30px] w-[50px] justify-center rounded-full px-0.5',
          isOn ? 'items-end bg-primary' : 'items-start bg-outline-strong',
        )}
      >
        <View
          className="h-[26px] w-[26px] rounded-full bg-on-dark"
          style={{ boxShadow: shadows.button }}
        />
      </View>
    </Touchable>
  );
};

export default SwitchRow;
