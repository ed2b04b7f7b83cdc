import { createStyle, getFullColumn, scaleMargin } from '../design';
import { layOutStackedHeader } from './header';
import { layOutHeading } from './sections';

// Parsers recognize any other name only when it is in bold capitals.
const PLAIN_NAME_PATTERN = /^[A-Za-z .]*$/;

export function createAts(design) {
  const defineStyle = (face, size, properties) =>
    createStyle(design, { face, size, color: '#000000', ...properties });
  const body = defineStyle('inter400', 13.33);
  const bold = { ...body, face: 'inter700' };
  const heading = defineStyle('inter700', 14, { isUppercase: true, letterSpacing: 0.03 });
  const headerStyles = {
    name: defineStyle('inter700', 27, { leading: 1.3 }),
    headline: defineStyle('inter400', 15),
    contact: body,
  };
  const verticalMargin = scaleMargin(design, 54);
  const column = getFullColumn(design, 68);

  return {
    verticalMargin,
    column,
    styles: {
      body,
      title: bold,
      subtitle: { ...body, face: 'inter500' },
      label: bold,
      place: body,
      dates: body,
      mediumFace: 'inter500',
    },
    // Parsers find the start of a job by the gap above it, and see none at the top of a page.
    breaksInsideEntries: true,
    layOutHeading: (title) => layOutHeading(title, heading, column, { gapBelow: 2 }),
    layOutHeader: (content) => {
      const name = { ...headerStyles.name, isUppercase: !PLAIN_NAME_PATTERN.test(content.name) };
      return layOutStackedHeader(content, { ...headerStyles, name }, column, {
        top: verticalMargin,
      });
    },
  };
}
