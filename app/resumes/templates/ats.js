import { createStyle } from '../design';
import { layOutStackedHeader } from './header';
import { layOutHeading } from './sections';
import { createSingleColumn } from './singleColumn';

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
  const template = createSingleColumn(design, 54, {
    body,
    bold,
    subtitle: { ...body, face: 'inter500' },
    dates: body,
  });
  const { verticalMargin, column } = template;

  return {
    ...template,
    layOutHeading: (title) => layOutHeading(title, heading, column, { gapBelow: 2 }),
    layOutHeader: (content) =>
      layOutStackedHeader(content, headerStyles, column, { top: verticalMargin }),
  };
}
