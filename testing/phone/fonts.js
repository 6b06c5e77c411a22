/** expo-font, with every font loaded, and expo-splash-screen. */
export function createFonts({ system }) {
  const splash = {
    isShowing: true,
    modules: () => ({
      'expo-font': { useFonts: () => [true, null], isLoaded: () => true },
      'expo-splash-screen': {
        preventAutoHideAsync: async () => true,
        hideAsync: async () => void (splash.isShowing = false),
        hide: () => void (splash.isShowing = false),
      },
    }),
  };
  system.on('end', () => (splash.isShowing = true));
  return splash;
}
