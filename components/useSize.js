import { useState } from 'react';
import { Dimensions } from 'react-native';

const USUAL_HEIGHT = 240;

/**
 * A view's size and the `onLayout` that keeps it. Until then it is taken to be `insetPx` narrower
 * than the window, and a right guess saves drawing twice. A hidden screen's 0 is ignored.
 */
export function useSize(insetPx = 0) {
  const [size, setSize] = useState({
    width: Dimensions.get('window').width - insetPx,
    height: USUAL_HEIGHT,
  });
  function onLayout({ nativeEvent: { layout } }) {
    const isNew = Math.abs(layout.width - size.width) + Math.abs(layout.height - size.height) >= 1;
    if (layout.width && layout.height && isNew) setSize(layout);
  }
  return [size, onLayout];
}
