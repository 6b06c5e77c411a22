const FRAME_MS = 50;

/** The display's frames. Under Jest, Reanimated would otherwise draw them with no time between. */
export const createFrames = () => ({
  modules: () => ({
    'react-native-worklets/lib/module/runLoop/uiRuntime/mockedRequestAnimationFrame': {
      mockedRequestAnimationFrame: (draw) => setTimeout(() => draw(performance.now()), FRAME_MS),
    },
  }),
});
