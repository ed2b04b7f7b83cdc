import { clsx } from 'clsx';
import { View } from 'react-native';
import { getTagColor, TAG_COLORS } from '../../contacts/tagColors';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

const ColorField = ({ value, onChange }) => {
  const selectedColor = getTagColor(value);
  return (
    <FieldFrame
      label="Color"
      labelAccessory={
        <AppText variant="metadata" color="muted">
          {selectedColor.label}
        </AppText>
      }
    >
      <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap gap-y-1.5">
        {TAG_COLORS.map((color) => {
          const isSelected = color === selectedColor;
          return (
            <Touchable
              key={color.name}
              role="radio"
              label={color.label}
              aria-checked={isSelected}
              onPress={() => onChange(color.hex)}
              android_ripple={null}
              className="w-1/4 items-center"
            >
              <View
                className={clsx(
                  'rounded-full border-2 p-[3px]',
                  isSelected ? 'border-ink' : 'border-transparent',
                )}
              >
                <View
                  className="h-11 w-11 items-center justify-center rounded-full"
                  style={{ backgroundColor: color.hex }}
                >
                  {isSelected && <Icon name="check-bold" color="onDark" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

export default ColorField;
