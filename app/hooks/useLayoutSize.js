import { useState } from 'react';

/** Returns [size, onLayout]. `size` is 0 × 0 until the view that gets `onLayout` is measured. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, (event) => setSize(event.nativeEvent.layout)];
}
