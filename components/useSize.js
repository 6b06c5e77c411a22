import { useState } from 'react';

/** A view's size and the `onLayout` that keeps it. A hidden screen reports 0, which is ignored. */
export function useSize() {
  const [size, setSize] = useState({ width: 320, height: 240 });
  return [size, ({ nativeEvent: { layout } }) => layout.width && layout.height && setSize(layout)];
}
