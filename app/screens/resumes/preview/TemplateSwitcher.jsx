import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { TEMPLATES } from '../../../resumes/templates';
import TemplateThumbnail from '../TemplateThumbnail';

const TemplateSwitcher = ({ resume }) => {
  const updateResume = useAppStore((state) => state.updateResume);
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label="Template" className="-mx-1.5 -mt-1 flex-row">
      {Object.entries(TEMPLATES).map(([template, { label, shortLabel }]) => {
        const isSelected = template === resume.template;
        return (
          <Touchable
            key={template}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => isSelected || updateResume(resume.id, { template })}
            className="flex-1 items-center gap-1 rounded-input"
          >
            <View
              className={clsx(
                'rounded-[9px] border-2 p-0.5',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
            >
              <TemplateThumbnail
                template={template}
                name={resume.personal.name}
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

export default TemplateSwitcher;
