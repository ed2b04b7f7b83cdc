import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getStageLayout } from './getStageLayout';

const MIN_REGULAR_HEIGHT = 560;

/** Measures the viewport and both sides' controls, and returns the card's layout between them. */
export function useStageLayout() {
  const windowSize = useWindowDimensions();
  const [{ viewport, frontControls, backControls }, setRectangles] = useState({});
  const createLayoutHandler =
    (name) =>
    ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another one can report a size of zero.
      if (layout.width > 0) setRectangles((rectangles) => ({ ...rectangles, [name]: layout }));
    };
  const viewportSize = viewport ?? windowSize;

  return {
    layout: {
      ...getStageLayout(viewportSize, frontControls?.height ?? 0, backControls?.height ?? 0),
      isMeasured: Boolean(viewport && frontControls),
      isCompact: viewportSize.height < MIN_REGULAR_HEIGHT,
    },
    onViewportLayout: createLayoutHandler('viewport'),
    onFrontControlsLayout: createLayoutHandler('frontControls'),
    onBackControlsLayout: createLayoutHandler('backControls'),
  };
}
