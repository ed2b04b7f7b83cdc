import { createStyle } from '../design';
import { layOutStackedHeader } from './header';
import { layOutHeading } from './sections';
import { createSingleColumn } from './singleColumn';

const INK = '#111111';
const PHOTO_SIZE = 84;

export function createClassic(design) {
  const defineStyle = (face, size, properties) =>
    createStyle(design, { face, size, color: INK, leading: 1.32, ...properties });
  const body = defineStyle('sourceSerif400', 14);
  const bold = { ...body, face: 'sourceSerif600' };
  const italic = { ...body, face: 'sourceSerif400Italic' };
  const heading = defineStyle('sourceSerif600', 13, { isUppercase: true, letterSpacing: 0.09 });
  const headerStyles = {
    name: defineStyle('sourceSerif600', 30, { isUppercase: true, letterSpacing: 0.08 }),
    headline: defineStyle('sourceSerif400Italic', 16, { leading: 1.5 }),
    contact: defineStyle('sourceSerif400', 13, { leading: 1.45 }),
  };
  const template = createSingleColumn(design, 52, {
    body,
    bold,
    subtitle: italic,
    dates: italic,
  });
  const { verticalMargin, column } = template;

  return {
    ...template,
    layOutHeading: (title) =>
      layOutHeading(title, heading, column, { ruleColor: INK, gapBelow: 9 }),
    layOutHeader: (content) =>
      layOutStackedHeader(content, headerStyles, column, {
        top: verticalMargin,
        align: 'center',
        hasSeparators: true,
        photoSize: design.hasPhoto ? PHOTO_SIZE : 0,
      }),
  };
}
