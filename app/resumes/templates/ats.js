import { createStyle, getFullColumn, scaleMargin } from '../design';
import { layOutStackedHeader } from './header';
import { layOutHeading } from './sections';

export function createAts(design) {
  const defineStyle = (face, size, properties) =>
    createStyle(design, { face, size, color: '#000000', ...properties });
  const body = defineStyle('inter400', 13.33);
  const bold = { ...body, face: 'inter700' };
  const heading = defineStyle('inter700', 14, { isUppercase: true, letterSpacing: 0.03 });
  const headerStyles = {
    name: defineStyle('inter700', 27, { leading: 1.3 }),
    uppercaseName: defineStyle('inter700', 27, { leading: 1.3, isUppercase: true }),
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
    // Parsers read each job alone, and find no employer for a role below another.
    repeatsEmployer: true,
    layOutHeading: (title) => layOutHeading(title, heading, column, { gapBelow: 2 }),
    layOutHeader: (content) =>
      layOutStackedHeader(content, headerStyles, column, { top: verticalMargin }),
  };
}
