import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getStageLayout } from './getStageLayout';

const MIN_REGULAR_HEIGHT = 560;

/** Measures the viewport and both sides' controls, and returns the card's layout between them. */
export function useStageLayout() {
  const windowSize = useWindowDimensions();
  const [{ viewport, frontControls, backControls }, setRectangles] = useState({});
  const rectanglesRef = useRef({});
  const recordLayout = (name, { nativeEvent: { layout } }) => {
    const { width, height } = rectanglesRef.current[name] ?? {};
    // A covered screen can report a size of zero, and a new position does not affect the card.
    if (layout.width === 0 || (layout.width === width && layout.height === height)) return;
    const rectangles = { ...rectanglesRef.current, [name]: layout };
    rectanglesRef.current = rectangles;
    // The card is hidden until both are known, so one of them alone needs no render.
    if (rectangles.viewport && rectangles.frontControls) setRectangles(rectangles);
  };
  const viewportSize = viewport ?? windowSize;

  return {
    layout: {
      ...getStageLayout(viewportSize, frontControls?.height ?? 0, backControls?.height ?? 0),
      isMeasured: Boolean(viewport),
      isCompact: viewportSize.height < MIN_REGULAR_HEIGHT,
    },
    onViewportLayout: (event) => recordLayout('viewport', event),
    onFrontControlsLayout: (event) => recordLayout('frontControls', event),
    onBackControlsLayout: (event) => recordLayout('backControls', event),
  };
}
