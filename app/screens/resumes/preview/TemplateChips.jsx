import { ScrollView } from 'react-native';
import Chip from '../../../components/Chip';
import { TEMPLATES } from '../../../resumes/templates';
import { useTheme } from '../../../theme/useTheme';

const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'space-between',
  gap: 2,
  paddingHorizontal: 8,
};

const TemplateChips = ({ selectedId, onSelect }) => {
  const { colors } = useTheme();
  const selectedPalette = { fill: colors.ink, text: colors.surface };
  const palette = { fill: colors.background, text: colors.ink };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Template"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      className="-mx-4 -my-1.5 grow-0"
    >
      {Object.entries(TEMPLATES).map(([templateId, { label, shortLabel = label }]) => (
        <Chip
          key={templateId}
          role="radio"
          text={shortLabel}
          label={label}
          aria-checked={templateId === selectedId}
          palette={templateId === selectedId ? selectedPalette : palette}
          onPress={() => onSelect(templateId)}
        />
      ))}
    </ScrollView>
  );
};

export default TemplateChips;
