import { clsx } from 'clsx';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { TEMPLATES } from '../../../resumes/templates';
import TemplateThumbnail from '../TemplateThumbnail';

const TemplatePicker = ({ resume, entries, onSelect }) => {
  const isNarrow = useIsNarrow();
  // The controls respond before the five thumbnails are laid out again.
  const thumbnailResume = useDeferredValue(resume);
  return (
    <View role="radiogroup" aria-label="Template" className="-mx-1.5 flex-row">
      {Object.entries(TEMPLATES).map(([templateId, { label, shortLabel = label }]) => {
        const isSelected = templateId === resume.template;
        return (
          <Touchable
            key={templateId}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(templateId)}
            className="flex-1 items-center gap-0.5 rounded-input"
          >
            <View
              className={clsx(
                'rounded-[9px] border-2 p-0.5',
                isSelected ? 'border-focus' : 'border-transparent',
              )}
            >
              <TemplateThumbnail
                resume={thumbnailResume}
                entries={entries}
                templateId={templateId}
                width={isNarrow ? 30 : 46}
              />
            </View>
            <AppText
              variant={isNarrow ? 'tab' : 'metadata'}
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {shortLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TemplatePicker;
