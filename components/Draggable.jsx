import { useRef } from 'react';
import { View } from 'react-native';

/** Calls `onDrag(rightPx, downPx)` as it was when the drag began, with the way since then. */
export function Draggable({ onDrag, className, ...props }) {
  const move = useRef(null);
  function grab({ nativeEvent: { pageX, pageY } }) {
    move.current = (touch) => onDrag(touch.pageX - pageX, touch.pageY - pageY);
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }
  return (
    <View
      className={`touch-none select-none ${className}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={({ nativeEvent }) => move.current(nativeEvent)}
      {...props}
    />
  );
}
