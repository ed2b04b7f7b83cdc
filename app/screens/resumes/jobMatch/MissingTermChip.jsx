import Chip from '../../../components/Chip';
import { useTheme } from '../../../theme/useTheme';

/** A required term is amber, and a preferred one is outlined. */
const MissingTermChip = ({ term: { text, isPreferred }, onAdd }) => {
  const { colors } = useTheme();
  return (
    <Chip
      icon="plus"
      text={text}
      label={`Add ${text} to Skills`}
      palette={isPreferred ? undefined : { fill: colors.warningSoft, text: colors.warningText }}
      onPress={() => onAdd(text)}
    />
  );
};

export default MissingTermChip;
