import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { ACCENTS } from '../../../resumes/design';
import { TEMPLATES } from '../../../resumes/templates';

const AccentPicker = ({ resume, onSelect }) => {
  const isNarrow = useIsNarrow();
  const { label: templateLabel, defaultAccentId } = TEMPLATES[resume.template];
  if (!defaultAccentId) {
    return (
      <View className="min-h-11 justify-center">
        <AppText variant="label" color="secondary">
          {templateLabel} prints in black, with no accent color.
        </AppText>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Accent" className="-mx-2.5 flex-row items-center">
      {!isNarrow && (
        <AppText variant="label" color="secondary" maxFontSizeMultiplier={1} className="px-2.5">
          Accent
        </AppText>
      )}
      {Object.entries(ACCENTS).map(([accentId, { label, text: color }]) => {
        const isSelected = accentId === (resume.accent ?? defaultAccentId);
        return (
          <Touchable
            key={accentId}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(accentId)}
            className="h-11 flex-1 items-center justify-center rounded-full"
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? color : 'transparent' }}
            >
              <View
                className="h-7 w-7 items-center justify-center rounded-full border border-swatch-outline"
                style={{ backgroundColor: color }}
              >
                {isSelected && <Icon name="check" size={18} color="onDark" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default AccentPicker;
