import { clsx } from 'clsx';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `options` holds { value, label, icon? }. */
const SegmentedControl = ({ options, value, onChange }) => {
  const { shadows } = useTheme();
  // Equal widths would truncate the longest label.
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" className="flex-row rounded-button bg-background">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('min-h-11 shrink grow rounded-button p-1', !isNarrow && 'basis-0')}
          >
            {/* Android recreates a collapsed view without its radius when it gains a background. */}
            <View
              collapsable={false}
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-1',
                isSelected && 'bg-surface-raised',
              )}
              style={isSelected && { boxShadow: shadows.button }}
            >
              {option.icon && (
                <Icon name={option.icon} size={18} color={isSelected ? 'accent' : 'secondary'} />
              )}
              <AppText
                variant="subtitle"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'ink' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="shrink"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
