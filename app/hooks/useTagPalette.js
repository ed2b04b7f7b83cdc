import { getTagColor } from '../contacts/tagColors';
import { useTheme } from '../theme/useTheme';

/** Returns `getTagPalette(tag)`, which returns the tag's { fill, text, dot } in the current theme. */
export function useTagPalette() {
  const { tagColors } = useTheme();
  return (tag) => tagColors[getTagColor(tag.color).name];
}
