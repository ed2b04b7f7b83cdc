import { clsx } from 'clsx';
import { View } from 'react-native';

// The padding offsets the thinner border, so that content does not move between states.
const STATE_CLASS_NAMES = {
  idle: 'border border-outline-strong bg-surface p-px',
  borderless: 'border-2 border-transparent',
  focused: 'border-2 border-focus bg-surface',
  invalid: 'border-2 border-danger-outline bg-surface',
  flagged: 'border-2 border-warning-outline bg-warning-faint',
};

const InputBox = ({ state = 'idle', children }) => (
  <View
    className={clsx(
      'min-h-11 flex-row items-center overflow-hidden rounded-input',
      STATE_CLASS_NAMES[state],
    )}
  >
    {children}
  </View>
);

export default InputBox;
