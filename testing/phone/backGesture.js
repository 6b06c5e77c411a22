const EDGE_PT = 20;

/** iOS's swipe back, which from iOS 26 begins anywhere unless react-native-screens narrows it. */
export function createBackGesture({ runtime }) {
  return {
    /** A drag to the right that begins this far from the screen's left edge. */
    dragRightFrom(xPt) {
      const { props } = runtime()
        .screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen')
        .at(-1);
      const { end = -1 } = props.gestureResponseDistance ?? {};
      if (xPt <= EDGE_PT || end === -1 || xPt <= end) {
        props.onDismissed({ nativeEvent: { dismissCount: 1 } });
      }
    },
  };
}
